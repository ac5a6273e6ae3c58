# Kith behind Caddy. Put KITH_DOMAIN, and any other settings, in a file named .env.
services:
  kith:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      KITH_PUBLIC_URL: https://${KITH_DOMAIN:?Set KITH_DOMAIN in .env}
      KITH_PROXY: 172.29.44.0/24
    volumes:
      - data:/var/lib/kith
      - backups:/var/backups/kith

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      KITH_DOMAIN: ${KITH_DOMAIN}
      KITH_UPSTREAM: kith:4400
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./docs/deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

networks:
  default:
    ipam:
      config:
        - subnet: 172.29.44.0/24

volumes:
  data:
  backups:
  certificates:
