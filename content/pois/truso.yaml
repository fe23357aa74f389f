title_pl: Truso, port wikingów
title_en: Truso, the Viking port
type_pl: Stanowisko archeologiczne
type_en: Archaeological site
category_id: heritage
municipality_id: gmina-elblag
locality: Janów
lat: 54.11181
lon: 19.49121
accuracy_m: 1000
is_approximate: true
address: Janów, gmina Elbląg
artwork: wetland
description_pl: >-
  Około 890 roku anglosaski żeglarz Wulfstan wypłynął z duńskiego Hedeby i po siedmiu dniach i
  nocach pod żaglami dotarł do portu zwanego Truso. Jego relację utrwalił król Alfred Wielki.
  Potem port zniknął i przez całe stulecia nikt nie umiał wskazać, gdzie właściwie leżał.

  Zagadkę rozwiązał w 1981 roku archeolog Marek Jagodziński. Na łąkach pod Janowem, nad dawnym
  brzegiem jeziora Druzno, natrafił na ślady dużej osady założonej przez przybyszów ze
  Skandynawii. Były tu domy, warsztaty rzemieślników i przystań, a ziemia kryła narzędzia, monety
  i ozdoby z bursztynu. Truso należało do najważniejszych ośrodków handlu nad ówczesnym Bałtykiem.

  Na miejscu potrzeba wyobraźni, bo wszystko spoczywa pod darnią, czasem ledwie kilkanaście
  centymetrów pod stopami. To, co udało się wydobyć, można obejrzeć w Muzeum
  Archeologiczno-Historycznym w Elblągu.
description_en: >-
  Around the year 890 an Anglo-Saxon seafarer named Wulfstan left the Danish town of Hedeby, and
  after seven days and nights under sail reached a port called Truso. King Alfred the Great
  preserved his account. Then the port vanished, and for centuries nobody could say where it had
  been.

  The riddle was solved in 1981 by the archaeologist Marek Jagodziński. In the meadows near Janów,
  on the old shore of Lake Druzno, he came upon the traces of a large settlement founded by
  Scandinavians. It had houses, workshops and a harbour, and the soil still held tools, coins and
  amber ornaments. Truso was one of the great trading places of the Baltic in its day.

  On the spot you will need your imagination, for everything lies under the turf, in places barely
  a hand’s length beneath your feet. What has been brought to light is on show at the
  Archaeological and Historical Museum in Elbląg.
key_figures:
  - label_pl: Opisane
    label_en: Described
    value_pl: ok. 890
    value_en: c. 890
  - label_pl: Odnalezione
    label_en: Found
    value_pl: '1981'
    value_en: '1981'
sources:
  - ciekawostkihistoryczne.pl/2025/10/14/truso-port-wikingow-na-polskich-ziemiach
  - portel.pl, art. 139825
  - pradzieje.pl, Marek Jagodziński, "Truso"
  - portalmorski.pl/inne/20417-wikingowiespodelblaga
  - slonecznapolska.pl/info/miejsca/janow
  - GUGiK PRNG
