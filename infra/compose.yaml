# The settings are in .env, beside this file. Start from .env.example.
name: pocket-money

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in infra/.env}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, postgres]
      interval: 5s

  server:
    build: { context: .., dockerfile: infra/Dockerfile }
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD}@database/postgres
      # No port is published, so only the proxy can connect.
      TRUST_PROXY: "true"
      BACKUP_DIR: /data/backups
      SIGN_UP: ${SIGN_UP:-}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
    volumes: [backups:/data]
    depends_on:
      database: { condition: service_healthy }

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?set it in infra/.env}
    ports: ["80:80", "443:443"]
    volumes: ["./Caddyfile:/etc/caddy/Caddyfile:ro", certificates:/data]

volumes:
  database:
  backups:
  certificates:
