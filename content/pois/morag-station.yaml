title_pl: Stacja kolejowa Morąg
title_en: Morąg railway station
type_pl: Stacja kolejowa
type_en: Railway station
category_id: station
municipality_id: morag
locality: Morąg
lat: 53.91904
lon: 19.92265
accuracy_m: 30
description_pl: >-
  Stacja w północnej części Morąga, około kilometra od gotyckiego ratusza i pałacu Dohnów.
description_en: >-
  The station is on the north side of Morąg, about a kilometre from the Gothic town hall and the
  Dohna Palace.
sources:
  - PLRailMap
