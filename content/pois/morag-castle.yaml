title_pl: Zamek w Morągu
title_en: Morąg Castle
type_pl: Zamek krzyżacki
type_en: Teutonic castle
category_id: heritage
municipality_id: morag
locality: Morąg
lat: 53.91
lon: 19.92667
accuracy_m: 80
description_pl: >-
  Z krzyżackiej warowni przetrwało jedno skrzydło. Kryło niespodziankę: w 2001 roku odsłonięto w
  nim malowany strop.
description_en: >-
  One wing of the Teutonic stronghold survives. It had a surprise in store: a painted ceiling was
  uncovered here in 2001.
sources:
  - tonz.olsztyn.pl/?id=142
  - pl.wikipedia.org/wiki/Zamek_w_Morągu
