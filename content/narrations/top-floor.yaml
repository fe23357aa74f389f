title_pl: Najwyższe piętro kanału
title_en: The canal’s top floor
lat: 53.95059
lon: 19.65223
text_pl: >-
  Jesteście na najwyższym piętrze kanału, prawie sto metrów nad Bałtykiem. Między Buczyńcem a
  Miłomłynem, przez ponad trzydzieści kilometrów, nie ma ani jednej śluzy czy pochylni. Ta sama
  równa tafla ciągnie się boczną odnogą aż do Iławy.

  To nie przypadek, lecz wynik lat pomiarów. Inżynier Steenke nie miał satelitów ani laserów, a
  mimo to ułożył tabelę, w której wysokość okolicznych wód zapisał w stopach i calach. Za wzorzec
  posłużył mu Jeziorak. Wyobraźcie sobie wannę tak długą, że z jednego końca na drugi płynie się
  cały dzień. Właśnie w niej jesteście.
text_en: >-
  You are on the canal’s top floor, almost a hundred metres above the Baltic. Between Buczyniec
  and Miłomłyn, for more than thirty kilometres, there is not a single lock or plane. The same
  flat sheet of water runs along a side branch all the way to Iława.

  That is no accident, but the result of years of surveying. Steenke, the engineer, had no
  satellites or lasers, yet he drew up a table that gave the height of the waters around here in
  feet and inches. Lake Jeziorak was his standard. Imagine a bathtub so long that it takes all day
  to sail from end to end. You are in it.
sources:
  - http://www.cyfrowewm.pl/obiekt/727/pochylnia-buczyniec
  - https://oberlandkanal.info.pl/mierniczy-steenke-i-jego-jeziora
