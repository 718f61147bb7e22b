# The server on PostgreSQL, behind Caddy, which obtains the certificate. Settings go in .env.
name: billiard-club

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: club
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=club
      interval: 5s
      retries: 20

  server:
    build:
      context: ..
      dockerfile: docker/Dockerfile
    restart: unless-stopped
    stop_grace_period: 20s
    environment:
      DATABASE_URL: postgres://club@database/club
      PGPASSWORD: ${DATABASE_PASSWORD}
      # Only containers can reach its port, and they have private addresses.
      TRUST_PROXY: uniquelocal
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
    volumes:
      - backups:/backups
    depends_on:
      database:
        condition: service_healthy

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?Set DOMAIN in .env} --to server:8080
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data
    depends_on:
      - server

volumes:
  backups:
  certificates:
  database:
