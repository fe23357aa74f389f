title_pl: Jak obniżyć jezioro
title_en: How to lower a lake
lat: 53.9347
lon: 19.72132
text_pl: >-
  Co zrobić, gdy jeziora, które chce się połączyć, leżą na różnych wysokościach? Można między nimi
  zbudować śluzy. Steenke wybrał sposób śmielszy: z tych, które leżały za wysoko, po prostu
  spuścił część wody.

  Ruda Woda opadła o ponad półtora metra, Ilińsk i Bartężek niemal tyle samo. Najwięcej straciły
  Piniewo i Sambród, którym płyniecie: przeszło pięć metrów. Jeziora wyraźnie się skurczyły, a
  kawał dawnego dna stał się lądem. Spójrzcie teraz w górę, mniej więcej na wysokość dachu
  piętrowego domu. Przed budową kanału tam była powierzchnia wody, a w miejscu waszych głów pływały
  ryby.
text_en: >-
  What do you do when the lakes you want to join lie at different heights? You could build locks
  between them. Steenke chose a bolder way: where a lake was too high, he simply let some of the
  water out.

  Ruda Woda dropped by more than a metre and a half, Ilińsk and Bartężek by nearly as much.
  Piniewo and this lake, Sambród, lost the most: over five metres. They shrank, and much of their
  old bed became land. Now look up, to about the gutter of a two-storey house. Before the canal
  was built, that was the surface, and fish swam where your head is.
sources:
  - http://www.cyfrowewm.pl/obiekt/727/pochylnia-buczyniec
  - https://oberlandkanal.info.pl/mierniczy-steenke-i-jego-jeziora
