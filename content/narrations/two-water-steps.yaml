title_pl: Dwa wodne stopnie
title_en: Two steps made of water
lat: 53.7496
lon: 19.83917
text_pl: >-
  Ten odcinek to półpiętro na wodnych schodach. Z jednej strony zamyka go śluza Miłomłyn, z
  drugiej śluza Zielona. Razem pokonują nieco ponad cztery metry, które dzielą Jezioro Drwęckie od
  najwyższej części kanału.

  Śluza to winda bez liny i bez pompy. Łódź wpływa do komory, wrota się zamykają, a woda robi to, co
  umie najlepiej: płynie w dół. Wpuszczona z góry podnosi łódź, wypuszczona dołem ją opuszcza. Każde
  śluzowanie zabiera jednak górnym jeziorom całą komorę wody. Pochylnie koło Elbląga są
  oszczędniejsze: zużywają około jednej piątej tego, czego potrzebowałyby tam śluzy.
text_en: >-
  This stretch is the landing on a staircase of water. Miłomłyn lock closes one end of it and
  Zielona lock the other. Together they climb the four metres or so between Lake Drwęckie and the
  highest part of the canal.

  A lock is a lift with no rope and no pump. The boat enters the chamber, the gates close, and
  water does what it does best: it runs downhill. Let in from above, it raises the boat. Let out
  below, it lowers it. But each passage costs the upper lakes a chamberful. The inclined planes
  near Elbląg are thriftier: they use about a fifth of what locks would need there.
sources:
  - http://www.zagle.ostroda.pl/szlak_os-el.htm
  - https://variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - https://hueddersen.photography/essays/der-oberlaendische-kanal/
