# `npm run content:publish` updates this file.
version: 1
published_at: 2027-01-10T05:17:09.730Z
media_pack_bytes: 31712368
