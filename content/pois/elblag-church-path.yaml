title_pl: Ścieżka Kościelna w Elblągu
title_en: Church Path, Elbląg
type_pl: Średniowieczny zaułek
type_en: Medieval passage
category_id: heritage
municipality_id: elblag
locality: Elbląg
lat: 54.1579
lon: 19.3948
accuracy_m: 100
is_approximate: true
address: ul. Świętego Ducha, Elbląg
artwork: town-gate
description_pl: >-
  Wąskie przejście między kamienicami, rozparte gotyckimi łukami, to jeden z nielicznych
  oryginalnych fragmentów średniowiecznego Elbląga. Było najkrótszą drogą między trzema
  kościołami: Świętego Ducha, świętego Mikołaja i dominikańskim, w którym dziś działa galeria
  sztuki.

  Ocalały odcinek łączy ulice Świętego Ducha i Mostową. Łatwo go przeoczyć, a szkoda, bo to
  zabytek wyjątkowy w skali kraju.
description_en: >-
  This narrow passage between the houses, braced by Gothic arches, is one of the few original
  pieces of medieval Elbląg. It was the shortest way between three churches: the Holy Spirit,
  Saint Nicholas, and the Dominican church that is now an art gallery.

  The surviving stretch links Świętego Ducha Street with Mostowa Street. It is easy to miss, and
  worth finding, for Poland has little else like it.
sources:
  - en.wikivoyage.org/wiki/Elbląg
  - kolumber.pl/photos/show/golist:141594/photo:347067
  - ewa-naprzeciwszczciu.blogspot.com/2019/04/
