title_pl: Ratusz w Morągu
title_en: Morąg town hall
type_pl: Ratusz
type_en: Town hall
category_id: heritage
municipality_id: morag
locality: Morąg
lat: 53.91167
lon: 19.92778
accuracy_m: 40
address: pl. Jana Pawła II 1, Morąg
artwork: town-hall
description_pl: >-
  Ceglany gotycki ratusz ze schodkowymi szczytami i smukłą wieżyczką zegarową stoi pośrodku
  morąskiego rynku od średniowiecza. Podnosił się z ruin po wielkim pożarze w 1697 roku i po drugiej
  wojnie światowej.

  Wejścia pilnują dwie armaty, symbol miasta. Odlano je w 1864 roku w Belgii, służyły Francuzom, a
  do Morąga trafiły jako zdobycz z wojny francusko-pruskiej. W ratuszu działa informacja
  turystyczna.
description_en: >-
  This Gothic brick town hall, with its stepped gables and slender clock turret, has stood in the
  middle of Morąg’s market square since the Middle Ages. It rose from the ruins after the great fire
  of 1697, and again after the Second World War.

  Two cannons, the town’s emblem, stand guard outside. Cast in Belgium in 1864, they served the
  French army and came here as spoils of the Franco-Prussian War. The tourist information office
  is inside.
sources:
  - tonz.olsztyn.pl/?id=142
  - medievalheritage.eu/pl/strona-glowna/zabytki/polska/morag-ratusz/
  - polskaniezwykla.pl/web/place/3689,morag-w-cieniu-armat.html
  - pl.wikipedia.org/wiki/Ratusz_w_Morągu
