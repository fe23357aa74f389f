title_pl: Konkurencja dla inżyniera
title_en: Rival engineers
lat: 53.9879
lon: 19.61639
text_pl: >-
  Odcinek między Kątami a Buczyńcem spodobał się kiedyś innym specjalistom od budowli wodnych.
  Wprowadziły się tu bobry i zaczęły przerabiać kanał po swojemu. Ich projekt nie przewidywał
  statków, więc ludzie codziennie zaczynali pracę od obchodu trasy. Spór inżynierów rozstrzygnęły
  ciężkie kamienie ułożone na brzegach.

  Dawniej żyły w tych stronach większe zwierzęta. Podczas prac przy maszynowni w Buczyńcu
  wykopano, trzy i pół metra pod ziemią, róg tura, wymarłego dzikiego byka. Las rośnie tu nadal, a
  rządzą w nim buki. Poznacie je po gładkiej, szarej korze. To od nich Buczyniec wziął swoją
  nazwę.
text_en: >-
  The stretch between Kąty and Buczyniec once caught the eye of some other experts in waterworks.
  Beavers moved in and began to remodel the canal to their own plans. Those plans made no room for
  boats, so each working day began with an inspection. The engineers’ quarrel was settled by heavy
  stones laid along the banks.

  Bigger animals used to live here. During work on the machine house at Buczyniec, the horn of an
  aurochs, the extinct wild ox, was dug up three and a half metres down. The forest still stands,
  and beeches rule it. You can tell them by their smooth grey bark. Buk is Polish for beech, which
  is how Buczyniec got its name.
sources:
  - kanalelblaski.eu, art. 1561
  - kanalelblaski.eu, art. 1517
