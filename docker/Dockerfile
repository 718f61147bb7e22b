# Build from the repository's root: docker build -f docker/Dockerfile .
FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /packed && npm pack --pack-destination=/packed

FROM node:22-slim
RUN --mount=from=build,source=/packed,target=/packed \
    npm install --global /packed/*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node /data /backups
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data BACKUP_DIR=/backups
VOLUME /data /backups
EXPOSE 8080
HEALTHCHECK --start-period=60s CMD \
    ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["billiard-club"]
