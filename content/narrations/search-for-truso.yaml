title_pl: Czterysta lat szukania
title_en: A four-hundred-year search
lat: 54.10091
lon: 19.45844
text_pl: >-
  Jak zgubić całe miasto? Wystarczy przesunąć brzeg. Przez tysiąc lat woda cofała się tu tak bardzo,
  że wikiński port Truso został na łące, a na łące nikt portu nie szukał. Pierwszy spróbował pewien
  angielski geograf w 1589 roku i umieścił go koło Gdańska. Inni stawiali na Tczew albo Elbląg.
  Truso porównywano już do Atlantydy.

  Tymczasem podpowiedź cały czas była na mapie. Powiedzcie na głos: Truso, Druzno. Jezioro
  przechowało dawną nazwę, tylko trochę wytartą od używania. Osada czekała przy jego wschodnim
  brzegu. Archeolodzy nie znaleźli w niej studni, za to trafili na okrągłe ślady, prawdopodobnie po
  beczkach na wodę.
text_en: >-
  How do you lose a whole town? Just move the shore. In a thousand years the water here drew back so
  far that the Viking port of Truso was left in a meadow, and nobody looks for a port in a meadow.
  An English geographer had the first try in 1589, and put it near Gdańsk. Others backed Tczew or
  Elbląg. People began comparing it to Atlantis.

  Yet the clue was on the map all along. Say them aloud: Truso, Druzno. The lake had kept the old
  name, a little worn with use, and the town was waiting by its eastern shore. Archaeologists found
  no wells there, only round marks, probably left by water barrels.
sources:
  - https://ciekawostkihistoryczne.pl/2025/10/14/truso-port-wikingow-na-polskich-ziemiach
  - https://www.portalmorski.pl/inne/20417-wikingowiespodelblaga
  - https://wnet.fm/tag/truso/
  - https://www.portel.pl/kultura/osada-truso-wciaz-zaskakuje-badaczy/137970
  - rmf24.pl, art. 8060503
