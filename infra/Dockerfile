# From the repository's root: docker build -f infra/Dockerfile .
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/packed \
  npm install --global --omit=dev /packed/tajhiz-*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4400 DATA_DIR=/data
VOLUME /data
EXPOSE 4400
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4400/ready').then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["tajhiz"]
CMD ["serve"]
