title_pl: Łąka na wodzie
title_en: A meadow on the water
lat: 54.06726
lon: 19.47997
text_pl: >-
  Druzno jest ogrodem, którego nikt nie sadził. Otwarta woda przechodzi w dywany liści, te w
  trzcinowiska, a trzciny w podmokły las olchowy. Niektóre kępy tylko udają wyspy, bo naprawdę
  pływają.

  Po kolorze wody można tu poznać miesiąc. W czerwcu jezioro jest biało-żółte od grzybieni i
  grążeli. W lipcu żółknie, bo zakwita grzybieńczyk, rzadka roślina i jeden z symboli Druzna. Ta
  plątanina jest ptakom bardzo na rękę, a raczej na skrzydło: obok siebie mieszkają tu gatunki
  wodne, błotne, trzcinowe i leśne. Kwiaty zostawiamy więc na miejscu, a zabieramy tylko zdjęcia.
text_en: >-
  Druzno is a garden that nobody planted. Open water turns into carpets of leaves, the leaves into
  reed beds, and the reeds into swampy alder woods. Some clumps only pretend to be islands: they are
  really afloat.

  You can tell the month by the colour of the water. In June it is white and yellow with water
  lilies. In July it turns golden with the fringed water lily, a rarity and one of the lake’s
  emblems. The tangle suits the birds perfectly, and those of water, marsh, reed and forest live
  here as neighbours. So the flowers stay where they are, and we take only pictures.
sources:
  - https://portel.pl/wiadomosci/nocki-rosiczki-i-jelenie/5407
  - https://kezk.bio.ug.edu.pl/index.php?mod=1&sub=229
