title_pl: Pałac w Karnitach
title_en: Karnity Palace
type_pl: Pałac
type_en: Palace
category_id: heritage
municipality_id: milomlyn
locality: Karnity
lat: 53.747
lon: 19.724
accuracy_m: 800
is_approximate: true
address: Zamek Karnity, Karnity, gmina Miłomłyn
website: https://www.karnity.pl
artwork: palace
description_pl: >-
  Nazywany zamkiem, jest w istocie neogotyckim pałacem z 1856 roku. Stoi nad jeziorem Kocioł, cały
  w klinkierowej cegle, z dwiema różnymi wieżami: ośmioboczną od strony podjazdu i czworoboczną od
  strony wody.

  Sam majątek jest znacznie starszy: wspominano o nim już w czternastym wieku. We wnętrzach
  zachowały się belkowe stropy, stolarka i kominek. Dziś działa tu hotel.
description_en: >-
  Though known as a castle, this is really a neo-Gothic country house of 1856. It stands by Lake
  Kocioł, faced all over in clinker brick, with two unmatched towers: an octagonal one by the
  drive and a square one towards the water.

  The estate is much older, and was first mentioned in the fourteenth century. Beamed ceilings,
  woodwork and a fireplace survive inside. Today the house is a hotel.
sources:
  - karnity.pl/de/geschichte/
  - pl.wikipedia.org/wiki/Karnity
  - de.wiki.li/Karnity
  - OpenStreetMap
