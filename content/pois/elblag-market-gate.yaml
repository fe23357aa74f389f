title_pl: Brama Targowa w Elblągu
title_en: Market Gate, Elbląg
type_pl: Brama miejska
type_en: Town gate
category_id: heritage
municipality_id: elblag
locality: Elbląg
lat: 54.16108
lon: 19.39565
accuracy_m: 30
address: Stary Rynek, Elbląg
artwork: town-gate
description_pl: >-
  Z murów, które opasywały średniowieczny Elbląg, została ta jedna brama. Zaczęto ją budować w
  1319 roku, gdy miasto było bogatym portem hanzeatyckim i miało czego strzec. Sto lat później
  została podwyższona, a w 1639 roku dostała zegar. Dziś mierzy 26 metrów i zamyka perspektywę
  Starego Rynku, który wbrew nazwie jest długą, szeroką ulicą.

  Z bramą wiąże się najsłynniejsza elbląska legenda. Opowiada ona, że 8 marca 1521 roku Krzyżacy
  próbowali znienacka wedrzeć się do miasta. Uratował je młody czeladnik piekarski, który łopatą
  przeciął liny podtrzymujące kratę. Ciężka krata runęła i zagrodziła napastnikom drogę.
  Piekarczyk stoi dziś obok bramy, wciąż z łopatą w ręku.

  Na górze urządzono taras widokowy, z którego można spojrzeć na odbudowane Stare Miasto. Na dole
  zaczyna się spacerowa Ścieżka Piekarczyka.
description_en: >-
  Of the walls that ringed medieval Elbląg, this one gate remains. It was begun in 1319, when the
  city was a rich Hanseatic port with plenty to protect. A century later it was built higher, and
  in 1639 it gained a clock. Today it stands 26 metres tall at the end of the Old Market, which
  despite its name is a long, broad street.

  The gate is the scene of Elbląg’s best-loved legend. On 8 March 1521, the story goes, the
  Teutonic Knights tried to take the city by surprise. It was saved by a young baker’s apprentice,
  who cut the ropes of the portcullis with his shovel. Down crashed the grille, and the attackers’
  way was barred. He stands beside the gate today, shovel still in hand.

  From the terrace at the top you can look out over the rebuilt Old Town. At the bottom, the
  Baker’s Boy walking trail begins.
key_figures:
  - label_pl: Początek budowy
    label_en: Begun
    value_pl: '1319'
    value_en: '1319'
  - label_pl: Wysokość
    label_en: Height
    value_pl: 26 m
    value_en: 26 m
  - label_pl: Pierwszy zegar
    label_en: First clock
    value_pl: '1639'
    value_en: '1639'
sources:
  - pl.wikipedia.org/wiki/Brama_Targowa_w_Elblągu
  - portel.pl, art. 127442
  - dziennikelblaski.pl, art. 703439
  - doczz.net, art. 5875701
  - elblag.net, art. 4586
