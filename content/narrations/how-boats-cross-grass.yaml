title_pl: Jak się pływa po trawie
title_en: How to sail on grass
lat: 54.0495
lon: 19.53654
text_pl: >-
  Przepis na rejs po trawie jest krótki. Statek wpływa nad wózek, który czeka pod wodą na szynach.
  Załoga uderza w gong. Stalowa lina się napina, wózek rusza, a kadłub osiada na nim i wynurza
  się, ociekając wodą. Po drugiej stronie wzgórza wózek znów się zanurza i statek odpływa, jakby
  nic się nie stało.

  Tory są dwa i wózki są dwa: gdy jeden jedzie w górę, drugi zjeżdża i pomaga mu swoim ciężarem.
  Resztę pracy wykonuje woda z kanału, bez paliwa i bez prądu. Do obsługi całej pochylni wystarczą
  dwie osoby.
text_en: >-
  The recipe for sailing on grass is short. The boat floats in over a carriage that waits on rails
  under the water. The crew strikes a gong. A steel rope tightens, the carriage moves, and the
  hull settles on it and rises, dripping, into the air. On the other side of the hill the carriage
  sinks again, and the boat floats off as if nothing had happened.

  There are two tracks and two carriages: as one goes up, the other comes down and helps it with
  its weight. Water from the canal does the remaining work, with no fuel and no electricity. Two
  people are enough to run the whole plane.
sources:
  - https://iczarter.pl/pl/region/petla-zulawska-i-kanal-elblaski/pochylnia-buczyniec.html
  - https://hueddersen.photography/essays/der-oberlaendische-kanal/
  - https://mycompanypolska.pl/artykul/dookola-swiata-w-krainie-kanalu-elblaskiego/777
  - kanalelblaski.eu, art. 1517
