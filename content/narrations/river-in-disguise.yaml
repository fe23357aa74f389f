title_pl: Rzeka w przebraniu
title_en: A river in disguise
lat: 53.71481
lon: 19.87448
text_pl: >-
  Ten kawałek kanału ma sekret: jest rzeką. Nazywa się Liwa i płynęła tędy do Jeziora Drwęckiego
  na długo przed inżynierami. Budowniczowie uregulowali jej koryto i włączyli je do szlaku.
  Zdradza ją tylko słaby prąd, więc przyjrzyjcie się, w którą stronę kładą się rośliny pod wodą.

  Po obu brzegach ciągną się Lasy Liwskie, a przy szuwarach rosną grążele i białe lilie wodne.
  Kajakarze kochają takie miejsca. Pod koniec lat pięćdziesiątych wiosłował po kanale ksiądz Karol
  Wojtyła, późniejszy papież Jan Paweł Drugi. Na jego pamiątkę trasę między Ostródą a Miłomłynem
  włączono do Szlaku Papieskiego.
text_en: >-
  This piece of the canal has a secret: it is a river. Its name is the Liwa, and it ran this way
  to Lake Drwęckie long before any engineer came. The builders tidied its bed and made it part of
  the route. Only a faint current gives it away, so watch which way the plants lean under the
  water.

  The Liwa Forest stretches along both banks, and yellow and white water lilies grow beside the
  rushes. It is just what canoeists like. In the late nineteen-fifties a priest called Karol
  Wojtyła paddled the canal. He became Pope John Paul the Second, and the route between Ostróda
  and Miłomłyn is now part of a Papal Trail.
sources:
  - http://www.zagle.ostroda.pl/szlak_os-el.htm
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://kanalelblaski.eu/?start=30
