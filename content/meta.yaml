# `npm run content:publish` updates this file.
version: 2
published_at: 2027-01-10T07:39:05.757Z
media_pack_bytes: 31716364
