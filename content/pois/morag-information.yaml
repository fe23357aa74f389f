title_pl: Informacja turystyczna w Morągu
title_en: Morąg tourist information
type_pl: Informacja turystyczna
type_en: Tourist information
category_id: information
municipality_id: morag
locality: Morąg
lat: 53.91167
lon: 19.92778
accuracy_m: 40
address: pl. Jana Pawła II 1, Morąg
description_pl: >-
  Punkt informacji turystycznej mieści się w gotyckim ratuszu, przy miejskim szlaku spacerowym.
description_en: >-
  The tourist information office is in the Gothic town hall, a stop on the town’s walking trail.
sources:
  - tailorhotel.pl/index.php/en/monuments-of-morag/
  - lot.mazury.pl/morag-miejski-szlak-turystyczny/
  - pl.wikipedia.org/wiki/Ratusz_w_Morągu
