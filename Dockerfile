# Builds the package, installs it as docs/hosting.md does, and keeps only that.
FROM node:20-bookworm AS build
WORKDIR /src
COPY . .
RUN npm ci --include=dev
WORKDIR /opt/kith
RUN echo {} > package.json \
  && npm install --no-audit --no-fund "./$(npm pack --silent /src | tail -n 1)" \
  && rm kith-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/kith /opt/kith
RUN install -d -o node -m 700 /var/lib/kith /var/backups/kith
USER node
ENV PATH=/opt/kith/node_modules/.bin:$PATH
ENV KITH_DATA=/var/lib/kith
ENV KITH_HOST=0.0.0.0
ENV KITH_PORT=4400
VOLUME /var/lib/kith
EXPOSE 4400
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:$KITH_PORT/health').then(answer => process.exit(answer.ok ? 0 : 1))"
CMD ["kith", "serve"]
