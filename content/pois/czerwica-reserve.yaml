title_pl: Rezerwat Czerwica
title_en: Czerwica reserve
type_pl: Rezerwat przyrody
type_en: Nature reserve
category_id: nature
municipality_id: susz
locality: Solniki
lat: 53.72778
lon: 19.51444
accuracy_m: 500
is_approximate: true
address: Solniki, gmina Iława
artwork: wetland
description_pl: >-
  Dwie wyspy i półwysep na śródleśnym jeziorze objęto ochroną w 1957 roku ze względu na kolonię
  kormoranów. Ptaki już ją opuściły, ale rezerwat pozostał. Prowadzi tędy zielony Szlak
  Napoleoński.
description_en: >-
  Two islands and a peninsula on a forest lake were protected in 1957 for the sake of a cormorant
  colony. The birds have since moved on, but the reserve remains. The green Napoleon Trail passes
  this way.
sources:
  - zpk.warmia.mazury.pl/przystanek-7-rezerwat-czerwica
  - szlaki.mazury.pl, szlak-111
  - pl.wikipedia.org/wiki/Rezerwat_przyrody_Czerwica
