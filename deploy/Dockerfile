# Never built by Docker; see docs/self-hosting.md. Build from the repository's root.
FROM node:26 AS build
WORKDIR /src
COPY . .
RUN npm run build:all && npm prune --omit=dev --ignore-scripts

FROM node:26-slim
WORKDIR /opt/pdfrc
COPY --from=build /src/package.json ./
COPY --from=build /src/bin bin
COPY --from=build /src/dist dist
COPY --from=build /src/node_modules node_modules
RUN install -d -o node -m 700 /data
USER node
ENV PDFRC_DATA=/data
VOLUME /data
EXPOSE 8787
ENTRYPOINT ["node", "bin/pdfrc.js"]
CMD ["serve", "--host", "0.0.0.0", "--behind-proxy"]
