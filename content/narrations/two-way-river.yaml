title_pl: Rzeka, która płynie w obie strony
title_en: The river that runs both ways
lat: 54.14663
lon: 19.3924
text_pl: >-
  Ta rzeka nazywa się tak samo jak miasto, ale swoje imię nosiła pierwsza. Już ponad tysiąc sto
  lat temu żeglarz Wulfstan znał ją jako Ilfing. Elbląg założono dopiero trzy i pół wieku później,
  a rzeka zrobiła z niego port Hanzy.

  Ma też pewien dziwny zwyczaj. Zwykle niesie wodę z jeziora Druzno do Zalewu Wiślanego, lecz
  spadku nie ma prawie wcale. Gdy mocno wieje z północy, wiatr wpycha wodę z zalewu w głąb lądu i
  rzeka zawraca. Wypatrzcie na wodzie liść albo patyk. W którą stronę płynie dzisiaj?
text_en: >-
  This river shares its name with the city, but the river had it first. More than eleven hundred
  years ago, a sailor called Wulfstan knew it as the Ilfing. Elbląg was founded three and a half
  centuries later, and the river made it a Hanseatic port.

  It also has an odd habit. As a rule it carries water from Lake Druzno to the Vistula Lagoon, but
  it has almost no slope to run down. When a strong wind blows from the north, lagoon water is
  pushed inland and the river turns round. Find a leaf or a twig on the water. Which way is it
  going today?
sources:
  - https://wnet.fm/tag/truso/
  - https://ciekawostkihistoryczne.pl/2025/10/14/truso-port-wikingow-na-polskich-ziemiach
  - doczz.net, art. 5875701
  - https://kezk.bio.ug.edu.pl/index.php?mod=1&sub=229
