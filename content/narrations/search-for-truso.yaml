title_pl: Czterysta lat szukania
title_en: A four-hundred-year search
lat: 54.10091
lon: 19.45844
text_pl: >-
  Król Alfred Wielki był ciekaw świata, więc kazał spisać opowieść żeglarza Wulfstana. Ten płynął
  przez Bałtyk siedem dni i siedem nocy, cały czas pod żaglem, aż dotarł do portu Truso. Potem
  port zniknął i została po nim tylko ta relacja.

  Uczeni szukali go od szesnastego wieku. Wskazywali Gdańsk, Tczew i Elbląg, a Truso nazywano
  bałtycką Troją. Dopiero w 1981 roku archeolog Marek Jagodziński trafił na jego ślady w Janowie,
  przy wschodnim brzegu tego jeziora. Leżały tuż pod trawą. Podpowiedź cały czas była na mapie.
  Powiedzcie na głos: Truso, Druzno.
text_en: >-
  King Alfred the Great was curious about the world, so he had the tale of a sailor named Wulfstan
  written down. Wulfstan had crossed the Baltic in seven days and seven nights, under sail all the
  way, to a port called Truso. Then the port vanished, and only his account was left.

  Scholars hunted for it from the sixteenth century on. They tried Gdańsk, Tczew and Elbląg, and
  people compared it to Troy. Only in 1981 did the archaeologist Marek Jagodziński find it at
  Janów, by the eastern shore of this lake, just under the grass. The clue had been on the map all
  along. Say them aloud: Truso, Druzno.
sources:
  - https://ciekawostkihistoryczne.pl/2025/10/14/truso-port-wikingow-na-polskich-ziemiach
  - https://www.portalmorski.pl/inne/20417-wikingowiespodelblaga
  - https://wnet.fm/tag/truso/
