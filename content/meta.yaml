# `npm run content:publish` updates this file.
version: 1
published_at: 2027-01-10T00:00:00Z
media_pack_bytes: 31604932
