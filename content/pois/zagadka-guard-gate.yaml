title_pl: Wrota bezpieczeństwa Zagadka
title_en: Zagadka guard gate
type_pl: Wrota bezpieczeństwa
type_en: Guard gate
category_id: monument
municipality_id: zalewo
locality: Mozgowo
lat: 53.7556
lon: 19.7136
accuracy_m: 300
is_approximate: true
address: Mozgowo, gmina Zalewo
description_pl: >-
  Wrota Zagadka, razem z wrotami Ligowo, zabezpieczają groble na jeziorach Karnickim i Dauby, a w
  razie ich przerwania zatrzymują wody Jezioraka. W pobliżu, w Mozgowie, stoi jedyny czynny
  drewniany most na szlakach kanału, zbudowany w 1852 roku.
description_en: >-
  Zagadka, whose name means riddle, works with the Ligowo gate to protect the banks across lakes
  Karnickie and Dauby, and would hold back Jeziorak after a breach. Close by at Mozgowo is the
  only timber bridge still in use on the canal, first built in 1852.
sources:
  - zalewwislany.pl/kanal-elblaski/budowle-hydrotechniczne/wrota-bezpieczenstwa
  - kanalelblaski.eu/?start=10
  - OpenStreetMap
