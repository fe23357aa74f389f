type: water
activity: kayak
name_pl: Szlak Szeląga z Ostródy do Starych Jabłonek
name_en: The Szeląg lakes, Ostróda to Stare Jabłonki
description_pl: >-
  Centrum Ostródy dzieli od leśnej ciszy zaledwie kilka kilometrów. Śluza Ostróda podnosi łodzie z
  Jeziora Drwęckiego na Pauzeńskie, a druga, Mała Ruś z ceglaną komorą i drewnianymi wrotami,
  otwiera drogę na Szeląg Wielki. To długie i głębokie jezioro prowadzi na południe, do ceglanego
  tunelu pod nasypem kolejowym.

  Linia na mapie kończy się przed tunelem. Po jego drugiej stronie leżą Szeląg Mały i Stare
  Jabłonki ze stacją kolejową na linii do Ostródy. Trasę da się przepłynąć w jeden dzień. Śluzy
  mają tylko około 3,2 metra szerokości i pracują w wyznaczonych godzinach, które warto wcześniej
  sprawdzić w komunikatach Wód Polskich.
description_en: >-
  Only a few kilometres separate the centre of Ostróda from the quiet of the woods. Ostróda lock
  lifts boats from Lake Drwęckie to Lake Pauzeńskie. A second lock, Mała Ruś, with its brick
  chamber and timber gates, opens the way to Szeląg Wielki. This long, deep lake leads south to a
  brick tunnel under the railway embankment.

  The line on the map ends at the tunnel. On its far side lie Lake Szeląg Mały and Stare Jabłonki,
  whose station is on the line to Ostróda. You can paddle the route in a day. The locks are only
  about 3.2 metres wide and work at set hours, so check the notices of Wody Polskie, the waterway
  authority, first.
artwork: stare-jablonki-tunnel
line:
  id: ostroda-szelag
stops:
  - ostroda-port
  - ostroda-winter-port
  - ostroda-lock
  - mala-rus-lock
  - lake-szelag-wielki
  - stare-jablonki-tunnel
  - lake-szelag-maly
sources:
  - https://zajacepoznajaswiat.blogspot.com/2020/06/stare-jabonki-ostroda.html
  - https://odtur.pl/atrakcje/miedzylesie-kanal-elblaski-sluza-mala-rus-27353.html
  - https://variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - https://dziennikelblaski.pl/1145579,Kanal-Elblaski-Gdzie-i-jak-poplynac-Przewodnik-po-rejsach.html
  - OpenStreetMap
