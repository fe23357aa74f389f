title_pl: Pałac Dohnów w Morągu
title_en: Dohna Palace, Morąg
type_pl: Pałac i muzeum
type_en: Palace and museum
category_id: museum
municipality_id: morag
locality: Morąg
lat: 53.91183
lon: 19.92556
accuracy_m: 50
artwork: palace
description_pl: >-
  Rezydencję rodu Dohnów wzniesiono w drugiej połowie szesnastego wieku i rozbudowano na początku
  osiemnastego. Dziś mieści muzeum, które przypomina najsłynniejszego morążanina: filozofa Johanna
  Gottfrieda Herdera, urodzonego w tym mieście w 1744 roku.
description_en: >-
  The Dohna family’s residence was built in the second half of the sixteenth century, and enlarged
  in the early eighteenth century. It now houses a museum that remembers Morąg’s most famous son,
  the philosopher Johann Gottfried Herder, who was born in the town in 1744.
sources:
  - tonz.olsztyn.pl/?id=142
  - tailorhotel.pl/index.php/en/monuments-of-morag/
  - pl.wikipedia.org/wiki/Muzeum_Prus_Górnych_w_Morągu
  - pl.wikipedia.org/wiki/Pałac_w_Morągu
