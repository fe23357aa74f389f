title_pl: Ratusz w Iławie
title_en: Iława town hall
type_pl: Ratusz
type_en: Town hall
category_id: heritage
municipality_id: ilawa
locality: Iława
lat: 53.59735
lon: 19.56112
accuracy_m: 50
address: ul. Niepodległości 13, Iława
artwork: town-hall
description_pl: >-
  Neobarokowy ratusz, ukończony w 1912 roku, jest wizytówką Iławy, miasta lokowanego w 1305 roku
  na południowym krańcu Jezioraka. W prawym skrzydle działa informacja turystyczna.
description_en: >-
  Completed in 1912, the neo-Baroque town hall is the landmark of Iława, a town chartered in 1305
  at the southern end of Lake Jeziorak. The tourist information office is in the right wing.
sources:
  - kochamywarmie.pl/2017/08/ilawa-w-dwa-dni-15-miejsc-ktore-warto.html
  - ilawa.pl/page/71,zabytki.html
  - dobrzyki.pl/dobrzyki/113.html
  - OpenStreetMap
