# Never started by Docker; see docs/self-hosting.md.
x-pdfrc: &pdfrc
  build: { context: .., dockerfile: deploy/Dockerfile }
  environment:
    PDFRC_REDIS: redis://redis
    PDFRC_PUBLIC_URL: https://${DOMAIN:?Set DOMAIN to the name of this server}
    PDFRC_MAX_STORAGE: 50GB
  volumes: [data:/data]
  # Files from strangers are read here, so this network has no route out.
  networks: [inside]
  depends_on: [redis]
  init: true
  read_only: true
  cap_drop: [ALL]
  restart: unless-stopped

services:
  caddy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN} --to server:8787
    ports: ["80:80", "443:443"]
    volumes: [certificates:/data]
    networks: [outside, inside]
    restart: unless-stopped

  server:
    <<: *pdfrc
    command: serve --host 0.0.0.0 --behind-proxy --jobs 0

  worker:
    <<: *pdfrc
    command: worker --jobs 2
    deploy: { replicas: 2 }
    mem_limit: 5g

  redis:
    image: redis:7
    command: redis-server --save "" --maxmemory-policy noeviction
    networks: [inside]
    restart: unless-stopped

networks:
  outside:
  inside: { internal: true }

volumes:
  data:
  certificates:
