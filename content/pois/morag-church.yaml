title_pl: Kościół Świętych Piotra i Pawła w Morągu
title_en: Church of Sts Peter and Paul, Morąg
type_pl: Kościół gotycki
type_en: Gothic church
category_id: church
municipality_id: morag
locality: Morąg
lat: 53.9108
lon: 19.92746
accuracy_m: 50
description_pl: >-
  W tym gotyckim kościele z czternastego wieku warto spojrzeć w górę, na sklepienia kryształowe.
  Tutejszy krucyfiks pochodzi z tego samego stulecia co mury.
description_en: >-
  In this fourteenth-century Gothic church, look up at the crystal vaults. The crucifix dates from
  the same century as the walls.
sources:
  - tonz.olsztyn.pl/?id=142
  - github.com/TomashWCH/atrakcje-polska
