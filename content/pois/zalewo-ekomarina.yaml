title_pl: Ekomarina Zalewo
title_en: Ekomarina Zalewo
type_pl: Przystań żeglarska
type_en: Marina
category_id: marina
municipality_id: zalewo
locality: Zalewo
lat: 53.8458
lon: 19.59735
accuracy_m: 20
website: http://www.ekomarina.zalewo.pl
description_pl: >-
  Przystań ze slipem nad jeziorem Ewingi, na końcu szlaku z Jezioraka. Od 2021 roku nosi imię
  Georga Jacoba Steenkego, twórcy kanału i honorowego obywatela Zalewa.
description_en: >-
  A marina with a slipway on Lake Ewingi, at the end of the route from Jeziorak. In 2021 it was
  named after Georg Jacob Steenke, the canal’s creator and an honorary citizen of Zalewo.
sources:
  - navicula.org.pl/365-marina-im-georga-jacoba-steenke
  - OpenStreetMap
