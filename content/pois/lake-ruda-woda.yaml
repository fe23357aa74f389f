title_pl: Jezioro Ruda Woda
title_en: Lake Ruda Woda
type_pl: Jezioro
type_en: Lake
category_id: nature
municipality_id: maldyty
locality: Małdyty
lat: 53.86346
lon: 19.79529
accuracy_m: 2000
is_approximate: true
address: Małdyty
artwork: lake
description_pl: >-
  Długie, wąskie jezioro na szlaku z Miłomłyna do pochylni. Budowniczowie kanału obniżyli jego
  lustro o ponad półtora metra, by zrównać je z Jeziorakiem. Nad północnym krańcem, w Czulpie,
  mieszkał Georg Jacob Steenke.
description_en: >-
  A long, narrow lake on the way from Miłomłyn to the inclined planes. The canal’s builders
  lowered it by more than a metre and a half to match Jeziorak. Georg Jacob Steenke lived at its
  northern end, in Czulpa.
sources:
  - cyfrowewm.pl/obiekt/731/pochylnia-caluny-nowe
  - oberlandkanal.info.pl/willa-georga-jacoba-steenke-w-czulpie
  - oberlandkanal.info.pl/pomnik-gj-steenke-na-pochylni-buczyniec
  - OpenStreetMap
