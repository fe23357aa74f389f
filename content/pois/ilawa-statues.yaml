title_pl: Barokowe rzeźby z Kamieńca w Iławie
title_en: Baroque statues from Kamieniec, Iława
type_pl: Rzeźby
type_en: Statues
category_id: heritage
municipality_id: ilawa
locality: Iława
lat: 53.5965
lon: 19.563
accuracy_m: 500
is_approximate: true
address: Centrum, Iława
artwork: palace
description_pl: >-
  Cztery barokowe posągi postaci z mitologii, wśród nich Jowisz, Junona i Herkules, zdobiły
  niegdyś attykę pałacu w Kamieńcu. W 1976 roku przeniesiono je z ruin do centrum Iławy.
description_en: >-
  Four Baroque figures from mythology, among them Jupiter, Juno and Hercules, once lined the roof
  of the palace at Kamieniec. They were brought from the ruins to the centre of Iława in 1976.
sources:
  - znajkraj.pl/fot/rowerzysci-na-szlaku-w-warminsko-mazurskiem
  - mojemazury.pl/323579,Kamieniec-Cien-pani-Walewskiej.html
