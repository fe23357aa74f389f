title_pl: Kościół św. Bartłomieja w Miłomłynie
title_en: St Bartholomew’s church, Miłomłyn
type_pl: Kościół neogotycki
type_en: Neo-Gothic church
category_id: church
municipality_id: milomlyn
locality: Miłomłyn
lat: 53.76377
lon: 19.8334
accuracy_m: 30
description_pl: >-
  Neogotycki kościół przy rynku ukończono w 1901 roku, ale jego dzwonnica pamięta czternasty wiek.
  Do świątyni przylega też fragment dawnych murów obronnych. W środku można zobaczyć barokowy
  ołtarz i ambonę z 1720 roku.

  Sam Miłomłyn, z kołem młyńskim w herbie, otrzymał prawa miejskie w 1335 roku. Stracił je po
  drugiej wojnie światowej i odzyskał w 1998 roku.
description_en: >-
  The neo-Gothic church on the market square was finished in 1901, but its belfry dates from the
  fourteenth century, and a stretch of the old town wall adjoins it. Inside are a Baroque altar
  and a pulpit of 1720.

  Miłomłyn itself, which has a mill wheel in its coat of arms, became a town in 1335. It lost that
  status in 1945 and regained it in 1998.
sources:
  - pojezierzeilawskie.pl/milomlyn/
  - mazurytravel.com.pl/rekreacja/szlaki-rowerowe-gminy-milomlyn
  - pl.wikipedia.org/wiki/Miłomłyn
  - OpenStreetMap
