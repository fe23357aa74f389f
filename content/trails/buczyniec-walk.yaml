type: land
activity: walk
name_pl: Spacer przy pochylni Buczyniec
name_en: A walk beside the Buczyniec plane
description_pl: >-
  Z pokładu pochylnia jest przygodą, a z brzegu maszyną, którą można zrozumieć. Ten spacer
  ułożyliśmy sami, dlatego nie jest oznakowany. Zajmuje niecałą godzinę, więc zmieści się przed
  rejsem albo po nim.

  Zacznij od wrót bezpieczeństwa, które w razie awarii odcinają wodę z jezior. Miń przystań, zajrzyj
  do Izby Historii i stań przy obelisku Steenkego z 1872 roku. Potem zejdź ku dolnemu stanowisku,
  ponad dwadzieścia metrów niżej. Jeśli usłyszysz gong, poczekaj chwilę: zaraz ruszą wózki. Trzymaj
  się ścieżek dla zwiedzających i nigdy nie wchodź na tory ani między liny, także wtedy, gdy linia
  na mapie biegnie tuż przy nich. Dzieci prowadź za rękę.
description_en: >-
  From the deck an inclined plane is an adventure; from the bank it is a machine you can
  understand. We devised this walk ourselves and it is not waymarked. It takes under an hour, so
  it fits before or after a cruise.

  Start at the guard gate, which holds back the lakes in an emergency. Pass the landing stage,
  look into the History Room and stop at Steenke’s obelisk of 1872. Then walk down towards the foot
  of the plane, more than twenty metres below. If you hear a gong, wait a moment: the carriages are
  about to move. Keep to the visitors’ paths and never step onto the tracks or among the ropes,
  even where the map’s line runs right beside them. Hold children by the hand.
artwork: steenke-obelisk
is_devised: true
# The positions keep the line east of the canal and off the tracks, on the History Room's side.
stops:
  - { name: Bank, lat: 53.97516, lon: 19.6183, object_id: buczyniec-guard-gate }
  - { name: Bank, lat: 53.9769, lon: 19.61865, object_id: buczyniec-port }
  - buczyniec-bar
  - buczyniec-history-room
  - { name: Top of the plane, lat: 53.9777, lon: 19.6188, object_id: steenke-obelisk }
  - { name: Beside the tracks, lat: 53.97926, lon: 19.6191, object_id: buczyniec-plane }
  - { name: Lower station, lat: 53.981, lon: 19.61945, object_id: buczyniec-campsite }
sources:
  - https://iczarter.pl/pl/region/petla-zulawska-i-kanal-elblaski/pochylnia-buczyniec.html
  - https://odtur.pl/atrakcje/buczyniec-kanal-elblaski-pochylnia-buczyniec-53062.html
  - https://oberlandkanal.info.pl/pomnik-gj-steenke-na-pochylni-buczyniec
  - https://portel.pl/spoleczenstwo/izba-pelna-skarbow/130002
  - https://hueddersen.photography/essays/der-oberlaendische-kanal/
  - https://zalewwislany.pl/node/2380/137
