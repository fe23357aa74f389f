title_pl: Biała flota pana Tetzlaffa
title_en: Mr Tetzlaff’s white fleet
lat: 53.69843
lon: 19.91308
text_pl: >-
  Adolf Tetzlaff był synem mistrza rybackiego znad Jezioraka, a z zawodu ślusarzem. W 1912 roku
  kupił drewnianą motorówkę Seerose, czyli Lilię Wodną, i zaczął wozić wycieczki z Ostródy. Łódź
  miała kajutę, kuchnię i toaletę, a rozpędzała się do dziesięciu kilometrów na godzinę.

  Chętnych nie brakowało, więc flota rosła. Doszła Hertha, nazwana imieniem córki, potem mały
  Heini, wreszcie dwupokładowy Konrad dla stu osiemdziesięciu pięciu pasażerów. Po drugiej wojnie
  światowej Tetzlaff pomógł jeszcze przywrócić żeglugę na zniszczonym kanale. Każdy statek
  wycieczkowy na tym jeziorze płynie dziś jego śladem.
text_en: >-
  Adolf Tetzlaff was the son of a master fisherman from Lake Jeziorak, and a metalworker by trade.
  In 1912 he bought a wooden motor boat called Seerose, the Water Lily, and began running trips
  from Ostróda. She had a cabin, a galley and a toilet, and could reach ten kilometres an hour.

  Passengers kept coming, so the fleet grew. Next came Hertha, named after his daughter, then
  little Heini, and at last the two-decked Konrad, with room for a hundred and eighty-five. After
  the Second World War, Tetzlaff helped to bring boats back to the damaged canal. Every pleasure
  boat on this lake follows in his wake.
sources:
  - http://kanalelblaski.eu/1519-adolf-tetzlaff-i-jegobiala-flota.html
  - https://ostpreussen.net/?p=8041
  - https://oberlandkanal.info.pl/historia-statkow-kanalowych-konrad
