title_pl: Pola niżej niż morze
title_en: Fields lower than the sea
lat: 54.12892
lon: 19.40788
text_pl: >-
  Woda pod pokładem stoi mniej więcej na poziomie Bałtyku. Wiele pól w tej okolicy leży niżej. To
  Żuławy, kraina, w której statek potrafi płynąć wyżej, niż jeździ traktor.

  Ten ląd jest w dużej mierze dziełem ludzi. Od trzynastego wieku mieszkańcy sypią wały i osuszają
  mokradła wokół jeziora Druzno, a pracy nigdy nie można uznać za skończoną. W pobliskich Raczkach
  Elbląskich ziemia leży metr osiemdziesiąt poniżej poziomu morza. Poszukajcie na pokładzie kogoś
  wysokiego. Gdyby tam stanął, morze sięgałoby mu akurat do czubka głowy.
text_en: >-
  The water under this deck stands at roughly the level of the Baltic. Many of the fields around
  here lie lower. This is Żuławy, a region where a boat can sail higher than a tractor drives.

  The land is largely the work of people. Since the thirteenth century they have been raising
  dykes and draining the marshes around Lake Druzno, and the job is never finished. At nearby
  Raczki Elbląskie the ground is one metre eighty below sea level. Look for somebody tall on
  board. If they stood there, the sea would come just to the top of their head.
sources:
  - https://kezk.bio.ug.edu.pl/index.php?mod=1&sub=229
  - portel.pl, art. 131168
  - https://dziennikzwiazkowy.com/reportaze-2/150-lat-kanau-ostrodzko-elblskiego/
