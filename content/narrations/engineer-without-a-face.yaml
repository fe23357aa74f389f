title_pl: Inżynier bez fotografii
title_en: The engineer with no photograph
lat: 54.05339
lon: 19.5036
text_pl: >-
  Georg Jacob Steenke, inżynier z Królewca, dostał w 1837 roku zadanie, które brzmiało jak żart.
  Miał połączyć z Elblągiem jeziora leżące prawie sto metrów wyżej. Zaczął od mierzenia okolicy,
  jezioro po jeziorze.

  Budowa już trwała, gdy wybrał się za ocean, by obejrzeć amerykański Kanał Morrisa. Tam łodzie
  wjeżdżały na wzgórza po szynach. Steenke pomysł podpatrzył, ulepszył i w 1860 roku ruszyły
  pierwsze cztery pochylnie. Od pierwszych pomiarów minęły dwadzieścia trzy lata. Historycy długo
  i bez skutku szukali jego fotografii. Możecie więc wyobrazić go sobie, jak chcecie. Najlepszym
  portretem jest ten kanał.
text_en: >-
  In 1837 Georg Jacob Steenke, an engineer from Königsberg, was given a task that sounded like a
  joke. He was to link Elbląg with lakes lying almost a hundred metres higher. He began by
  surveying the area, lake by lake.

  Digging was already under way when he crossed the ocean to study the Morris Canal in America,
  where boats climbed hills on rails. Steenke borrowed the idea and improved it, and in 1860 his
  first four inclined planes started work. It had taken twenty-three years. Historians have
  searched long and in vain for a photograph of him, so picture him as you please. His best
  portrait is this canal.
sources:
  - oberlandkanal.info.pl, "Kanał Elbląski, opis wiarygodny"
  - https://oberlandkanal.info.pl/mierniczy-steenke-i-jego-autorytety
  - https://pojezierzeilawskie.pl/steenke-georg/
  - kanalelblaski.eu, art. 1557
  - mojemazury.pl, art. 436992
