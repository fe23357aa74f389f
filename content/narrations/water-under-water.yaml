title_pl: Woda pod wodą
title_en: Water under the water
lat: 53.75363
lon: 19.7797
text_pl: >-
  Najciekawszych budowli tego odcinka z pokładu nie widać, bo przepływa się nad nimi. Wytyczając
  kanał między Miłomłynem a Jeziorakiem, inżynier Steenke trafił na wody, które płynęły w poprzek
  trasy, i to niżej od niej. Gdyby je po prostu połączył, kanał by nimi uciekł.

  Zbudował więc skrzyżowania dwupoziomowe. Strumień nurkuje pod dnem kanału i wypływa po drugiej
  stronie, nie mieszając się z nim ani kroplą. Takie przejście nazywa się syfonem, jak wygięta
  rura pod umywalką. Między Miłomłynem a Jeziorem Karnickim są cztery. Powstały prawdopodobnie w
  latach czterdziestych dziewiętnastego wieku.
text_en: >-
  The cleverest structures on this stretch cannot be seen from the deck, because you sail over
  them. When Steenke laid out the canal between Miłomłyn and Lake Jeziorak, he met waters that ran
  across his route, and lower than it. Had he simply joined them, the canal would have drained
  away.

  So he built crossings on two levels. A stream dives under the bed of the canal and comes up on
  the other side, without the two sharing a drop. Such a passage is called a siphon, and it works
  like the bent pipe under a sink. There are four between Miłomłyn and Lake Karnickie, probably
  built in the eighteen-forties.
sources:
  - https://oberlandkanal.info.pl/odcinek-akweduktowo-syfonowy-na-kanale-elblaskim
