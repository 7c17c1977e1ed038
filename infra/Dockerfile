FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npx -y pnpm@10 build && npx -y pnpm@10 pack && npm install --global --prefix /opt/pocket-money ./pocket-money-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/pocket-money /opt/pocket-money
RUN install -d -o node /data
ENV PATH=/opt/pocket-money/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 4280
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4280/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["pocket-money"]
