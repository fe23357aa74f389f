title_pl: Ile kanału jest w kanale
title_en: How much canal is in the canal?
lat: 53.79025
lon: 19.84003
text_pl: >-
  Skoro to kanał, to dlaczego tak często wygląda jak jezioro? Bo budowniczowie kopali tylko tam,
  gdzie musieli. Długie, wąskie jeziora, takie jak Ilińsk i Ruda Woda, były gotowymi odcinkami
  drogi. Wystarczyło nawlec je jak korale na nitkę.

  Na mapie całość przypomina drzewo. Kanał Ducki prowadzi na jezioro Bartężek, Iławski na
  Jeziorak, Ostródzki na Szeląg, a Dobrzycki na Ewingi. Razem to ponad sto pięćdziesiąt kilometrów
  szlaków. Główne konary spotykają się w Miłomłynie i właśnie od tamtejszej śluzy liczy się
  odległości. Małe miasteczko jest więc dla wodniaków środkiem świata.
text_en: >-
  If this is a canal, why does it so often look like a lake? Because its builders dug only where
  they had to. Long, narrow lakes such as Ilińsk and Ruda Woda were ready-made stretches of the
  route. They only needed threading together like beads.

  On a map the whole thing resembles a tree. The Ducki Canal leads to Lake Bartężek, the Iława
  Canal to Jeziorak, the Ostróda Canal to Szeląg, and the Dobrzycki Canal to Ewingi. Together they
  make over a hundred and fifty kilometres of waterway. The main boughs meet at Miłomłyn, and
  distances are counted from its lock. For boaters, that small town is the centre of the world.
sources:
  - https://dociekliwyturysta.gd2.pl/Kanal_Elblaski/index.html
  - https://oberlandkanal.info.pl/rzeczywista-dlugosc-kanalu-elblaskiego
