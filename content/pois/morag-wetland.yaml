title_pl: Rozlewisko Morąskie
title_en: Morąg wetland
type_pl: Ostoja ptaków
type_en: Bird wetland
category_id: nature
municipality_id: morag
locality: Morąg
lat: 53.90626
lon: 19.92326
accuracy_m: 600
is_approximate: true
address: Rozlewisko Morąskie, Morąg
artwork: wetland
description_pl: >-
  Tuż za morąską starówką zaczyna się ostoja ptaków wodnych. Można je podglądać ze ścieżki i z dwóch
  wież obserwacyjnych.
description_en: >-
  This refuge for water birds begins just outside Morąg’s old town. A path and two observation
  towers let you watch them.
sources:
  - splywy.pl/atrakcje-lyna/morag.html
  - OpenStreetMap
