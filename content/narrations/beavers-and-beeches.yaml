title_pl: Konkurencja dla inżyniera
title_en: Rival engineers
lat: 53.9879
lon: 19.61639
text_pl: >-
  Odcinek między Kątami a Buczyńcem spodobał się kiedyś innym specjalistom od budowli wodnych.
  Wprowadziły się tu bobry i zaczęły przerabiać kanał po swojemu. Każdego ranka trzeba było
  sprawdzać, czy statki w ogóle przepłyną. Dopiero gdy brzegi umocniono ciężkimi kamieniami, bobry
  dały za wygraną.

  Dawniej żyły w tych stronach większe zwierzęta. Podczas prac przy maszynowni w Buczyńcu
  wykopano, trzy i pół metra pod ziemią, róg tura, wymarłego dzikiego byka. Las rośnie tu nadal, a
  rządzą w nim buki. Poznacie je po gładkiej, szarej korze. To od nich Buczyniec wziął swoją
  nazwę.
text_en: >-
  The stretch between Kąty and Buczyniec once caught the eye of some other experts in waterworks.
  Beavers moved in and began to remodel the canal to their own plans. Every morning somebody had
  to check whether the boats could get through at all. Only when the banks were lined with heavy
  stones did the beavers give up.

  Bigger animals used to live here. During work on the machine house at Buczyniec, the horn of an
  aurochs, the extinct wild ox, was dug up three and a half metres down. The forest still stands,
  and beeches rule it. You can tell them by their smooth grey bark. Buk is Polish for beech, which
  is how Buczyniec got its name.
sources:
  - kanalelblaski.eu, article 1561
  - kanalelblaski.eu, article 1517
