title_pl: Zamek w Pasłęku
title_en: Pasłęk Castle
type_pl: Zamek krzyżacki
type_en: Teutonic castle
category_id: heritage
municipality_id: paslek
locality: Pasłęk
lat: 54.06687
lon: 19.65913
accuracy_m: 50
address: pl. św. Wojciecha 5, Pasłęk
description_pl: >-
  Zamek wznieśli Krzyżacy, a później przebudowano go w stylu renesansowym. Dziś mieści urzędy oraz
  izbę pamięci.

  Pasłęk otrzymał prawa miejskie 29 września 1297 roku. Zasiedlili go przybysze z Holandii,
  dlatego przez stulecia nazywał się Preußisch Holland, czyli Pruska Holandia. Spod zamku jest
  tylko kilka kroków do gotyckiego kościoła świętego Bartłomieja i średniowiecznych murów
  miejskich.
description_en: >-
  The Teutonic Knights built this castle, and it was later remodelled in Renaissance style. Today
  it holds offices and a memorial room.

  The town beside it received its charter on 29 September 1297. Its settlers were Dutch, which is
  why for centuries it was called Preußisch Holland, or Prussian Holland. From the castle it is
  only a few steps to the Gothic church of Saint Bartholomew and the medieval town walls.
sources:
  - wyprawomaniak.pl/?p=97025
  - archiwum.paslek.pl/miasto-sep/pikno-paska
  - pl.wikipedia.org/wiki/Zamek_krzyżacki_w_Pasłęku
