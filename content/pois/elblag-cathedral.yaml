title_pl: Katedra św. Mikołaja w Elblągu
title_en: St Nicholas Cathedral, Elbląg
type_pl: Katedra
type_en: Cathedral
category_id: church
municipality_id: elblag
locality: Elbląg
lat: 54.15864
lon: 19.39542
accuracy_m: 30
description_pl: >-
  Wieżę świętego Mikołaja widać z daleka, na długo zanim dotrze się do Elbląga. Ma 97 metrów i
  należy do najwyższych wież kościelnych w Polsce. Na taras widokowy prowadzi 365 stopni, po
  jednym na każdy dzień roku.

  Kościół rósł razem z miastem od trzynastego wieku. Za patrona obrano opiekuna kupców i żeglarzy,
  bo to z ich pracy żył hanzeatycki port. Los nie oszczędzał świątyni. W kwietniu 1777 roku w
  wieżę uderzył piorun i ogień strawił niemal całą budowlę. Obecną wieżę wzniesiono dopiero na
  początku dwudziestego wieku. W 1945 roku kościół spłonął ponownie, a odbudowa trwała do połowy
  lat sześćdziesiątych. Katedrą jest od 1992 roku.

  W środku warto odszukać gotycką chrzcielnicę z brązu, odlaną w 1387 roku, drewniane figury
  apostołów oraz późnogotyckie ołtarze przeniesione z innych elbląskich kościołów.
description_en: >-
  You see the tower of Saint Nicholas long before you reach Elbląg. At 97 metres it is one of the
  tallest church towers in Poland, and 365 steps lead to its viewing terrace, one for every day of
  the year.

  The church has grown with the city since the thirteenth century. It was dedicated to the patron
  of merchants and sailors, on whose work the Hanseatic port depended. Fate has not been gentle
  with it. In April 1777 lightning struck the tower, and the fire took almost the whole building.
  The present tower went up only at the start of the twentieth century. In 1945 the church burned
  again, and rebuilding lasted until the middle of the 1960s. It has been a cathedral since 1992.

  Inside, look for the Gothic bronze font, cast in 1387, the wooden figures of the apostles, and
  the late Gothic altars brought here from the city’s other churches.
key_figures:
  - label_pl: Wysokość wieży
    label_en: Tower
    value_pl: 97 m
    value_en: 97 m
  - label_pl: Taras widokowy
    label_en: Terrace
    value_pl: 67 m
    value_en: 67 m
  - label_pl: Stopnie
    label_en: Steps
    value_pl: '365'
    value_en: '365'
sources:
  - elblag.net/niezbednik/zabytki-elblaga,73
  - portel.pl, art. 128732
  - visitaro.pl/atrakcja/katedra-sw-mikolaja-w-elblagu/
  - gazeta.mazury.pl/zabytek-na-dzis-katedra-p-w-sw-mikolaja-z-miry-w-elblagu/
  - tropter.com/en/poland/elblag/cathedral-of-st-nicholas
  - github.com/TomashWCH/atrakcje-polska
