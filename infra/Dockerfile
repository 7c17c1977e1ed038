FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npx -y pnpm@10 build && npx -y pnpm@10 pack && npm install --global --prefix /opt/pocket-money ./pocket-money-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/pocket-money /opt/pocket-money
COPY infra/health-check.mjs /opt/pocket-money/
RUN install -d -o node /data
ENV PATH=/opt/pocket-money/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4280
HEALTHCHECK CMD ["node", "/opt/pocket-money/health-check.mjs"]
ENTRYPOINT ["pocket-money"]
