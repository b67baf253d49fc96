- category: armoires-refrigerees
  picture: upright-fridge
  description: Conserve viandes, laitages et préparations en cuisine. Dégivrage automatique, clayettes réglables et porte à serrure.
  descriptionAr: لحفظ اللحوم والألبان والتحضيرات في المطبخ. إذابة تلقائية للجليد ورفوف قابلة للتعديل وباب بقفل.
  products:
    - name: Armoire réfrigérée positive 400 L
      nameAr: ثلاجة عمودية 400 لتر
      brand: Ifrane Froid
      model: AP-400
      specs:
        - [Volume utile, 360 litres]
        - [Température, +2/+8°C]
        - [Température ambiante max., 32 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R600a]
        - [Consommation, '1,4 kWh/24h']
        - [Type de froid, Statique brassé]
        - [Matériau, Acier laqué blanc]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 180 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 600 x 1 870 x 615 mm (L x H x P)]
        - [Poids net, 68 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '7400.00', stock: 3, deliveryDays: 8, warrantyMonths: 18 }
        - { vendor: detroit-horeca, priceMad: '7500.00', stock: 5, deliveryDays: 3, warrantyMonths: 24 }
    - name: Armoire réfrigérée positive 600 L inox
      nameAr: ثلاجة عمودية إينوكس 600 لتر
      brand: Ifrane Froid
      model: AP-600
      specs:
        - [Volume utile, 570 litres]
        - [Température, 0/+8°C]
        - [Température ambiante max., 38 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R600a]
        - [Consommation, '1,9 kWh/24h']
        - [Type de froid, Ventilé]
        - [Matériau, Inox AISI 430]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 220 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 775 x 1 900 x 720 mm (L x H x P)]
        - [Poids net, 88 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '9800.00', stock: 7, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '10000.00', stock: 3, deliveryDays: 6, warrantyMonths: 18 }
    - name: Armoire réfrigérée tropicalisée 700 L GN 2/1
      nameAr: ثلاجة عمودية للمناخ الحار 700 لتر GN 2/1
      brand: Ifrane Froid
      model: AP-700T
      specs:
        - [Volume utile, 600 litres]
        - [Température, '-2/+8°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R290]
        - [Consommation, '2,3 kWh/24h']
        - [Type de froid, Ventilé]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 350 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 700 x 2 080 x 855 mm (L x H x P)]
        - [Poids net, 122 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '14200.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '14300.00', stock: 4, deliveryDays: 5, warrantyMonths: 12 }
    - name: Armoire réfrigérée tropicalisée 2 portes 1 400 L
      nameAr: ثلاجة عمودية للمناخ الحار ببابين 1400 لتر
      brand: Ifrane Froid
      model: AP-1400T
      specs:
        - [Volume utile, 1 250 litres]
        - [Température, '-2/+8°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '2']
        - [Fluide frigorigène, R290]
        - [Consommation, '4,1 kWh/24h']
        - [Type de froid, Ventilé]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 560 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 400 x 2 080 x 855 mm (L x H x P)]
        - [Poids net, 188 kg]
      offers:
        - { vendor: souss-chr, priceMad: '22900.00', stock: 5, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: bouregreg-froid, priceMad: '23700.00', stock: 6, deliveryDays: 5, warrantyMonths: 18 }
    - name: Armoire réfrigérée inox 650 L GN 2/1
      nameAr: ثلاجة عمودية إينوكس 650 لترا GN 2/1
      brand: Bouiblane
      model: GN650-TN
      specs:
        - [Volume, 650 L bruts]
        - [Plage de température, '-2 °C / +8 °C']
        - [Ambiance maxi, +40°C]
        - [Classe climatique, '5']
        - [Portes, '1']
        - [Réfrigérant, R290]
        - [Consommation, '2,6 kWh/24h']
        - [Type de froid, Ventilé]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,32 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 740×830×2010 mm]
        - [Poids net, 116 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '12600.00', stock: 11, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: bouregreg-froid, priceMad: '12900.00', stock: 6, deliveryDays: 2, warrantyMonths: 24 }
    - name: Armoire réfrigérée inox 2 portes 1 350 L
      nameAr: ثلاجة عمودية إينوكس ببابين 1350 لترا
      brand: Bouiblane
      model: GN1350-TN
      specs:
        - [Volume, 1 350 L bruts]
        - [Plage de température, '-2 °C / +8 °C']
        - [Ambiance maxi, +40°C]
        - [Classe climatique, '5']
        - [Portes, '2']
        - [Réfrigérant, R290]
        - [Consommation, '4,6 kWh/24h']
        - [Type de froid, Ventilé]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,52 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 1480×830×2010 mm]
        - [Poids net, 176 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '19800.00', stock: 11, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '20600.00', stock: 6, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '21500.00', stock: 7, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '22100.00', stock: 7, deliveryDays: 2, warrantyMonths: 12 }
    - name: Armoire réfrigérée pâtissière 600 × 400
      nameAr: ثلاجة عمودية للحلويات 600×400
      brand: Bouiblane
      model: PA800-TN
      specs:
        - [Volume net, 737 L]
        - [Plage de température, +2 °C / +8 °C]
        - [Ambiance maxi, +43°C]
        - [Classe climatique, '5']
        - [Portes, '1']
        - [Réfrigérant, R290]
        - [Consommation, '2,8 kWh/24h']
        - [Type de froid, Ventilé]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,38 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 740×990×2010 mm]
        - [Poids net, 142 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '16900.00', stock: 2, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '17200.00', stock: 10, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '17600.00', stock: 8, deliveryDays: 1, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '18300.00', stock: 1, deliveryDays: 10, warrantyMonths: 12 }
    - name: Armoire réfrigérée 350 L laquée
      nameAr: ثلاجة عمودية مطلية 350 لترا
      brand: Tazekka
      model: RC-350
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 160W]
        - [Volume utile, 340 L]
        - [Température, 2~10°C]
        - [Portes, '1']
        - [Gaz réfrigérant, R600a]
        - [Type de froid, Statique]
        - [Matière, Acier laqué blanc]
        - [Dimensions, 600*600*1750]
        - [Poids, 61kg]
        - [Dimensions emballé (L x P x H), 0.67 × 0.67 × 1.90 m]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '5600.00', stock: 8, deliveryDays: 6, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '5750.00', stock: 3, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '5900.00', stock: 10, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: bouregreg-froid, priceMad: '6050.00', stock: 2, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '6100.00', stock: 0, deliveryDays: 5, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '6300.00', stock: 4, deliveryDays: 5, warrantyMonths: 12 }
    - name: Armoire réfrigérée basse 130 L
      nameAr: ثلاجة عمودية صغيرة 130 لترا
      brand: Ifrane Froid
      model: AP-200
      specs:
        - [Volume utile, 130 litres]
        - [Température, +2/+8°C]
        - [Température ambiante max., 32 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R600a]
        - [Consommation, '0,8 kWh/24h']
        - [Type de froid, Statique brassé]
        - [Matériau, Inox AISI 430]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 110 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 600 x 850 x 615 mm (L x H x P)]
        - [Poids net, 44 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '4900.00', stock: 22, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '5100.00', stock: 15, deliveryDays: 5, warrantyMonths: 24 }
    - name: Armoire réfrigérée tropicalisée à 2 portillons
      nameAr: ثلاجة عمودية للمناخ الحار ببابين نصفيين
      brand: Ifrane Froid
      model: AP-702T
      specs:
        - [Volume utile, 590 litres]
        - [Température, '-2/+8°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '2']
        - [Fluide frigorigène, R290]
        - [Consommation, '2,2 kWh/24h']
        - [Type de froid, Ventilé]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 350 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 700 x 2 080 x 855 mm (L x H x P)]
        - [Poids net, 126 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '15400.00', stock: 0, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '15900.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '16100.00', stock: 9, deliveryDays: 8, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '16500.00', stock: 4, deliveryDays: 4, warrantyMonths: 24 }
- category: armoires-refrigerees
  picture: display-fridge
  description: Met en valeur boissons, yaourts et desserts. Double vitrage, éclairage LED et fermeture automatique.
  descriptionAr: لعرض المشروبات والياغورت والتحليات. زجاج مزدوج وإضاءة LED وإغلاق تلقائي.
  products:
    - name: Armoire réfrigérée vitrée 600 L
      nameAr: ثلاجة بباب زجاجي 600 لتر
      brand: Ifrane Froid
      model: AV-600
      specs:
        - [Volume utile, 600 litres]
        - [Température, '-2/+8°C']
        - [Température ambiante max., 38 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R290]
        - [Consommation, '2,9 kWh/24h']
        - [Clayettes, '4']
        - [Matériau, Inox AISI 430]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 300 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 775 x 1 900 x 720 mm (L x H x P)]
        - [Poids net, 98 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '11450.00', stock: 9, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '11850.00', stock: 1, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '12050.00', stock: 9, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '12450.00', stock: 5, deliveryDays: 4, warrantyMonths: 24 }
    - name: Armoire réfrigérée vitrée à boissons 380 L
      nameAr: ثلاجة بباب زجاجي للمشروبات 380 لترا
      brand: Ifrane Froid
      model: AV-380
      specs:
        - [Volume utile, 350 litres]
        - [Température, +1/+10°C]
        - [Température ambiante max., 32 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R600a]
        - [Consommation, '2,1 kWh/24h']
        - [Clayettes, '5']
        - [Matériau, Acier laqué]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 240 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 595 x 1 980 x 620 mm (L x H x P)]
        - [Poids net, 74 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '6900.00', stock: 9, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '7150.00', stock: 5, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '7250.00', stock: 8, deliveryDays: 2, warrantyMonths: 12 }
    - name: Armoire réfrigérée vitrée 2 portes 1 000 L
      nameAr: ثلاجة بباب زجاجي مزدوجة 1000 لتر
      brand: Bouiblane
      model: VB1000
      specs:
        - [Volume net, 940 litres]
        - [Plage de température, +1 °C / +10 °C]
        - [Ambiance maxi, +40°C]
        - [Classe climatique, '5']
        - [Portes, '2']
        - [Réfrigérant, R290]
        - [Consommation, '5,2 kWh/24h']
        - [Clayettes, '8']
        - [Matériau, Acier laqué]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,48 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 1200×730×2030 mm]
        - [Poids net, 146 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '14900.00', stock: 7, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '15600.00', stock: 11, deliveryDays: 5, warrantyMonths: 12 }
    - name: Armoire réfrigérée vitrée 280 L
      nameAr: ثلاجة بباب زجاجي 280 لترا
      brand: Tazekka
      model: SC-280
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 190W]
        - [Volume utile, 280 litres]
        - [Température, 2~10°C]
        - [Portes, '1']
        - [Gaz réfrigérant, R600a]
        - [Clayettes, '4']
        - [Matière, Acier laqué]
        - [Dim. (LxPxH), 550*560*1750mm]
        - [Poids, 58kg]
        - [Dimensions emballé (L x P x H), 0.62 × 0.63 × 1.90 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '4700.00', stock: 7, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '4900.00', stock: 21, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '5100.00', stock: 1, deliveryDays: 2, warrantyMonths: 6 }
    - name: Armoire réfrigérée vitrée tropicalisée 1 400 L
      nameAr: ثلاجة بباب زجاجي للمناخ الحار 1400 لتر
      brand: Ifrane Froid
      model: AV-1400T
      specs:
        - [Volume utile, 1250 litres]
        - [Température, 0/+8°C]
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '2']
        - [Fluide frigorigène, R290]
        - [Consommation, '5,9 kWh/24h']
        - [Clayettes, '6']
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 680 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 400 x 2 080 x 855 mm (L x H x P)]
        - [Poids net, 206 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '26500.00', stock: 8, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '27100.00', stock: 5, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '27500.00', stock: 9, deliveryDays: 2, warrantyMonths: 24 }
- category: tables-refrigerees
  picture: counter-fridge
  description: Un plan de travail et une réserve froide à portée de main. Groupe logé, accessible par l’avant.
  descriptionAr: سطح عمل ومخزن بارد في متناول اليد. وحدة تبريد مدمجة يسهل الوصول إليها من الأمام.
  products:
    - name: Table réfrigérée 2 portes GN 1/1
      nameAr: طاولة مبردة ببابين GN 1/1
      brand: Ifrane Froid
      model: TR-2P
      specs:
        - [Volume utile, 280 litres]
        - [Température, '-2/+8°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '2']
        - [Fluide frigorigène, R290]
        - [Consommation, '2,2 kWh/24h']
        - [Dosseret, Oui]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 260 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 360 x 850 x 700 mm (L x H x P)]
        - [Poids net, 96 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '10900.00', stock: 10, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '11300.00', stock: 11, deliveryDays: 8, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '11600.00', stock: 8, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '11800.00', stock: 0, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '12100.00', stock: 3, deliveryDays: 3, warrantyMonths: 24 }
    - name: Table réfrigérée 3 portes GN 1/1
      nameAr: طاولة مبردة بثلاثة أبواب GN 1/1
      brand: Ifrane Froid
      model: TR-3P
      specs:
        - [Volume utile, 415 litres]
        - [Température, '-2/+8°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '3']
        - [Fluide frigorigène, R290]
        - [Consommation, '2,7 kWh/24h']
        - [Dosseret, Oui]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 300 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 795 x 850 x 700 mm (L x H x P)]
        - [Poids net, 122 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '13600.00', stock: 12, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '14200.00', stock: 3, deliveryDays: 1, warrantyMonths: 18 }
    - name: Table réfrigérée 4 portes GN 1/1
      nameAr: طاولة مبردة بأربعة أبواب GN 1/1
      brand: Bouiblane
      model: TG4-TN
      specs:
        - [Volume net, 550 litres]
        - [Plage de température, '-2 °C / +8 °C']
        - [Ambiance maxi, +40°C]
        - [Classe climatique, '5']
        - [Portes, '4']
        - [Réfrigérant, R290]
        - [Consommation, '3,4 kWh/24h']
        - [Dosseret, Non]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,38 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 2230×700×860 mm]
        - [Poids net, 148 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '16400.00', stock: 12, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '17100.00', stock: 6, deliveryDays: 6, warrantyMonths: 24 }
    - name: Table réfrigérée compacte 2 portes
      nameAr: طاولة مبردة مدمجة ببابين
      brand: Bouiblane
      model: TC2-90
      specs:
        - [Volume net, 230 litres]
        - [Plage de température, +2 °C / +8 °C]
        - [Ambiance maxi, +32°C]
        - [Classe climatique, '4']
        - [Portes, '2']
        - [Réfrigérant, R290]
        - [Consommation, '1,8 kWh/24h']
        - [Dosseret, Non]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,2 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 900×700×870 mm]
        - [Poids net, 70 kg]
      offers:
        - { vendor: souss-chr, priceMad: '6900.00', stock: 8, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '6950.00', stock: 12, deliveryDays: 3, warrantyMonths: 24 }
    - name: Table réfrigérée pâtissière 3 portes 600 × 400
      nameAr: طاولة مبردة للحلويات بثلاثة أبواب
      brand: Bouiblane
      model: PA3-TN
      specs:
        - [Volume net, 580 litres]
        - [Plage de température, +2 °C / +8 °C]
        - [Ambiance maxi, +43°C]
        - [Classe climatique, '5']
        - [Portes, '3']
        - [Réfrigérant, R290]
        - [Consommation, '3,2 kWh/24h']
        - [Dosseret, Oui]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,36 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 2020×800×860 mm]
        - [Poids net, 156 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '17800.00', stock: 2, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '18000.00', stock: 2, deliveryDays: 3, warrantyMonths: 12 }
- category: tables-refrigerees
  picture: pizza-counter
  description: Dessus en granit pour étaler, vitrine à ingrédients et réserve pour les bacs à pâtons.
  descriptionAr: سطح من الغرانيت لفرد العجين وواجهة للمكونات ومخزن لصناديق العجين.
  products:
    - name: Tour à pizza réfrigéré 2 portes
      nameAr: طاولة بيتزا مبردة ببابين
      brand: Ifrane Froid
      model: TP-2P
      specs:
        - [Volume utile, 390 litres]
        - [Température, +2/+8°C]
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '2']
        - [Fluide frigorigène, R290]
        - [Bacs à ingrédients, 7 bacs GN 1/4]
        - [Plan de travail, Granit]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 420 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 510 x 1 440 x 800 mm (L x H x P)]
        - [Poids net, 265 kg]
      offers:
        - { vendor: souss-chr, priceMad: '16900.00', stock: 12, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '17200.00', stock: 7, deliveryDays: 9, warrantyMonths: 18 }
        - { vendor: bouregreg-froid, priceMad: '17900.00', stock: 3, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '18200.00', stock: 8, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: haouz-pro-cuisine, priceMad: '18900.00', stock: 8, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '19700.00', stock: 6, deliveryDays: 2, warrantyMonths: 12 }
    - name: Tour à pizza réfrigéré 3 portes
      nameAr: طاولة بيتزا مبردة بثلاثة أبواب
      brand: Ifrane Froid
      model: TP-3P
      specs:
        - [Volume utile, 580 litres]
        - [Température, +2/+8°C]
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '3']
        - [Fluide frigorigène, R290]
        - [Bacs à ingrédients, 10 bacs GN 1/4]
        - [Plan de travail, Granit]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 500 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 2 020 x 1 440 x 800 mm (L x H x P)]
        - [Poids net, 345 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '21800.00', stock: 11, deliveryDays: 10, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: anfa-cuisines-pro, priceMad: '22300.00', stock: 11, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '22800.00', stock: 8, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '23500.00', stock: 6, deliveryDays: 3, warrantyMonths: 12 }
    - name: Tour à pizza compact 2 portes
      nameAr: طاولة بيتزا مبردة مدمجة ببابين
      brand: Bouiblane
      model: PZ90-TN
      specs:
        - [Volume net, 240 litres]
        - [Plage de température, +2 °C / +8 °C]
        - [Ambiance maxi, +32°C]
        - [Classe climatique, '4']
        - [Portes, '2']
        - [Réfrigérant, R290]
        - [Bacs à ingrédients, 5 bacs GN 1/6]
        - [Plan de travail, Granit]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,24 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 900×700×1100 mm]
        - [Poids net, 118 kg]
      offers:
        - { vendor: souss-chr, priceMad: '9800.00', stock: 10, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '10000.00', stock: 3, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: detroit-horeca, priceMad: '10400.00', stock: 6, deliveryDays: 4, warrantyMonths: 12 }
    - name: Tour à pizza compact 3 portes
      nameAr: طاولة بيتزا مبردة مدمجة بثلاثة أبواب
      brand: Bouiblane
      model: PZ140-TN
      specs:
        - [Volume net, 370 litres]
        - [Plage de température, +2 °C / +8 °C]
        - [Ambiance maxi, +32°C]
        - [Classe climatique, '4']
        - [Portes, '3']
        - [Réfrigérant, R290]
        - [Bacs à ingrédients, 8 bacs GN 1/6]
        - [Plan de travail, Granit]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,3 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 1400×700×1100 mm]
        - [Poids net, 172 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '13400.00', stock: 5, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '13600.00', stock: 8, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '14100.00', stock: 2, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '14500.00', stock: 9, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '15100.00', stock: 7, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '15500.00', stock: 7, deliveryDays: 8, warrantyMonths: 18 }
- category: vitrines
  picture: pastry-display
  description: Un froid doux qui ne dessèche pas les gâteaux, sous un éclairage LED. Portes coulissantes côté service.
  descriptionAr: تبريد لطيف لا يجفف الحلويات مع إضاءة LED. أبواب منزلقة من جهة البائع.
  products:
    - name: Vitrine à pâtisserie réfrigérée de comptoir 120 L
      nameAr: واجهة عرض الحلويات مبردة للمنضدة 120 لترا
      brand: Tazekka
      model: CD-120
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 180W]
        - [Volume utile, 120 litres]
        - [Température, 2~10°C]
        - [Étagères, '2']
        - [Vitrage, Bombé]
        - [Gaz réfrigérant, R290]
        - [Matière, Verre et inox]
        - [Dimensions, 700*570*690]
        - [Poids, 46kg]
        - [Dimensions emballé (L x P x H), 0.77 × 0.64 × 0.84 m]
      offers:
        - { vendor: bouregreg-froid, priceMad: '4900.00', stock: 18, deliveryDays: 5, warrantyMonths: 12 }
    - name: Vitrine à pâtisserie réfrigérée 120 cm
      nameAr: واجهة عرض الحلويات مبردة 120 سم
      brand: Ifrane Froid
      model: VP-120
      specs:
        - [Volume utile, 380 litres]
        - [Température, +2/+8°C]
        - [Température ambiante max., 32 °C]
        - [Classe climatique, '4']
        - [Étagères, '3']
        - [Vitrage, 'Droit, double']
        - [Fluide frigorigène, R290]
        - [Consommation, '6,2 kWh/24h']
        - [Matériau, Verre et inox]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 520 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 200 x 1 250 x 700 mm (L x H x P)]
        - [Poids net, 185 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '17500.00', stock: 2, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '17900.00', stock: 6, deliveryDays: 6, warrantyMonths: 18 }
        - { vendor: souss-chr, priceMad: '18500.00', stock: 6, deliveryDays: 3, warrantyMonths: 24 }
    - name: Vitrine à pâtisserie réfrigérée 180 cm
      nameAr: واجهة عرض الحلويات مبردة 180 سم
      brand: Ifrane Froid
      model: VP-180
      specs:
        - [Volume utile, 590 litres]
        - [Température, +2/+8°C]
        - [Température ambiante max., 32 °C]
        - [Classe climatique, '4']
        - [Étagères, '3']
        - [Vitrage, 'Droit, double']
        - [Fluide frigorigène, R290]
        - [Consommation, '8,9 kWh/24h']
        - [Matériau, Verre et inox]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 740 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 800 x 1 250 x 700 mm (L x H x P)]
        - [Poids net, 260 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '24800.00', stock: 1, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '25100.00', stock: 6, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '25300.00', stock: 12, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '25700.00', stock: 7, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '26500.00', stock: 3, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '27500.00', stock: 5, deliveryDays: 5, warrantyMonths: 24 }
    - name: Vitrine à pâtisserie réfrigérée antibuée 150 cm
      nameAr: واجهة عرض الحلويات مبردة مضادة للضباب 150 سم
      brand: Bouiblane
      model: VT150
      specs:
        - [Volume net, 480 litres]
        - [Plage de température, +2 °C / +6 °C]
        - [Ambiance maxi, +38°C]
        - [Classe climatique, '4']
        - [Étagères, '3']
        - [Vitrage, 'Bombé, chauffant']
        - [Réfrigérant, R290]
        - [Consommation, '7,8 kWh/24h']
        - [Matériau, Verre et inox]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,68 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 1500×780×1300 mm]
        - [Poids net, 230 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '21900.00', stock: 8, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '22400.00', stock: 11, deliveryDays: 1, warrantyMonths: 24 }
- category: vitrines
  picture: ice-cream-display
  description: Présente les parfums en bacs de 5 litres, à bonne température pour le service à la boule.
  descriptionAr: تعرض النكهات في أحواض من 5 لترات بحرارة مناسبة للتقديم.
  products:
    - name: Vitrine à glaces 7 bacs
      nameAr: واجهة عرض المثلجات 7 أحواض
      brand: Bouiblane
      model: GL7
      specs:
        - [Nombre de bacs, '7']
        - [Plage de température, de −14 à −20 °C]
        - [Ambiance maxi, +32°C]
        - [Classe climatique, '4']
        - [Type de froid, Statique]
        - [Réfrigérant, R290]
        - [Consommation, '3,9 kWh/24h']
        - [Matériau, Verre et acier laqué]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,32 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 1340×720×1230 mm]
        - [Poids net, 88 kg]
        - [Dimensions emballé (L x P x H), 1.41 × 0.79 × 1.38 m]
      offers:
        - { vendor: souss-chr, priceMad: '12900.00', stock: 9, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '13100.00', stock: 9, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '13300.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
    - name: Vitrine à glaces ventilée 12 bacs
      nameAr: واجهة عرض المثلجات بتهوية 12 حوضا
      brand: Ifrane Froid
      model: VG-12
      specs:
        - [Nombre de bacs, '12']
        - [Température, '-20/-14°C']
        - [Température ambiante max., 38 °C]
        - [Classe climatique, '4']
        - [Type de froid, Ventilé]
        - [Fluide frigorigène, R290]
        - [Consommation, 16 kWh/24h]
        - [Matériau, Verre et acier laqué]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 1 300 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 200 x 1 350 x 1 100 mm (L x H x P)]
        - [Poids net, 255 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '38500.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
    - name: Vitrine à glaces ventilée 18 bacs
      nameAr: واجهة عرض المثلجات بتهوية 18 حوضا
      brand: Ifrane Froid
      model: VG-18
      specs:
        - [Nombre de bacs, '18']
        - [Température, '-20/-14°C']
        - [Température ambiante max., 38 °C]
        - [Classe climatique, '4']
        - [Type de froid, Ventilé]
        - [Fluide frigorigène, R290]
        - [Consommation, 23 kWh/24h]
        - [Matériau, Verre et acier laqué]
        - [Énergie, Électrique]
        - [Tension, 380–415V / 50Hz]
        - [Phases, Triphasé]
        - [Puissance absorbée, 1 900 W]
        - [Branchement, Câblage direct]
        - [Dimensions, 1 700 x 1 350 x 1 100 mm (L x H x P)]
        - [Poids net, 335 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '52000.00', stock: 2, deliveryDays: 3, warrantyMonths: 12 }
- category: vitrines
  picture: back-bar-cooler
  description: Se glisse sous le comptoir et garde sodas, eaux et jus au frais, bien visibles.
  descriptionAr: توضع تحت الكونطوار وتحفظ المشروبات والماء والعصائر باردة وظاهرة.
  products:
    - name: Arrière-bar réfrigéré 1 porte vitrée
      nameAr: ثلاجة بار بباب زجاجي
      brand: Bouiblane
      model: BB1
      specs:
        - [Volume net, 130 litres]
        - [Plage de température, +2 °C / +10 °C]
        - [Ambiance maxi, +32°C]
        - [Classe climatique, '4']
        - [Portes, '1']
        - [Réfrigérant, R600a]
        - [Consommation, '1,3 kWh/24h']
        - [Matériau, Acier laqué noir]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,14 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 600×520×900 mm]
        - [Poids net, 44 kg]
        - [Dimensions emballé (L x P x H), 0.67 × 0.59 × 1.05 m]
      offers:
        - { vendor: bouregreg-froid, priceMad: '4400.00', stock: 20, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '4500.00', stock: 0, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '4600.00', stock: 0, deliveryDays: 1, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '4800.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '4900.00', stock: 10, deliveryDays: 8, warrantyMonths: 12 }
    - name: Arrière-bar réfrigéré 2 portes vitrées
      nameAr: ثلاجة بار ببابين زجاجيين
      brand: Ifrane Froid
      model: AB-2
      specs:
        - [Volume utile, 200 litres]
        - [Température, +2/+10°C]
        - [Température ambiante max., 38 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '2']
        - [Fluide frigorigène, R600a]
        - [Consommation, '1,9 kWh/24h']
        - [Matériau, Acier laqué noir]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 200 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 900 x 900 x 520 mm (L x H x P)]
        - [Poids net, 60 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '6400.00', stock: 9, deliveryDays: 2, warrantyMonths: 24 }
    - name: Arrière-bar réfrigéré 3 portes vitrées
      nameAr: ثلاجة بار بثلاثة أبواب زجاجية
      brand: Ifrane Froid
      model: AB-3
      specs:
        - [Volume utile, 315 litres]
        - [Température, +2/+10°C]
        - [Température ambiante max., 38 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '3']
        - [Fluide frigorigène, R600a]
        - [Consommation, '2,7 kWh/24h']
        - [Matériau, Acier laqué noir]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 270 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 350 x 900 x 520 mm (L x H x P)]
        - [Poids net, 82 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '8700.00', stock: 2, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '8900.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '9250.00', stock: 8, deliveryDays: 7, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: saiss-equipement, priceMad: '9350.00', stock: 7, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '9550.00', stock: 2, deliveryDays: 6, warrantyMonths: 12 }
- category: congelateurs
  picture: upright-freezer
  description: Range les surgelés à hauteur des yeux, sur peu de surface. Alarme de température et porte à serrure.
  descriptionAr: يرتب المجمدات في مساحة صغيرة وعلى مستوى النظر. إنذار للحرارة وباب بقفل.
  products:
    - name: Congélateur armoire 400 L
      nameAr: مجمد عمودي 400 لتر
      brand: Ifrane Froid
      model: AN-400
      specs:
        - [Volume utile, 340 litres]
        - [Température, '-22/-18°C']
        - [Température ambiante max., 32 °C]
        - [Classe climatique, '4']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R290]
        - [Consommation, '2,9 kWh/24h']
        - [Dégivrage, Manuel]
        - [Matériau, Acier laqué blanc]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 260 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 600 x 1 870 x 615 mm (L x H x P)]
        - [Poids net, 74 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '8600.00', stock: 9, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '8900.00', stock: 3, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: haouz-pro-cuisine, priceMad: '9100.00', stock: 12, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '9400.00', stock: 3, deliveryDays: 5, warrantyMonths: 12 }
    - name: Congélateur armoire tropicalisé 700 L GN 2/1
      nameAr: مجمد عمودي للمناخ الحار 700 لتر
      brand: Ifrane Froid
      model: AN-700T
      specs:
        - [Volume utile, 600 litres]
        - [Température, '-22/-18°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R290]
        - [Consommation, '6,8 kWh/24h']
        - [Dégivrage, Automatique]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 620 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 700 x 2 080 x 855 mm (L x H x P)]
        - [Poids net, 132 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '17400.00', stock: 5, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '18100.00', stock: 11, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '18400.00', stock: 7, deliveryDays: 6, warrantyMonths: 12 }
    - name: Congélateur armoire inox 650 L
      nameAr: مجمد عمودي إينوكس 650 لترا
      brand: Bouiblane
      model: GN650-BT
      specs:
        - [Volume, 650 L bruts]
        - [Plage de température, de −18 à −21 °C]
        - [Ambiance maxi, +40°C]
        - [Classe climatique, '5']
        - [Portes, '1']
        - [Réfrigérant, R290]
        - [Consommation, '7,4 kWh/24h']
        - [Dégivrage, Automatique]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,58 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 740×830×2010 mm]
        - [Poids net, 126 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '15200.00', stock: 2, deliveryDays: 4, warrantyMonths: 12 }
    - name: Congélateur armoire inox 2 portes 1 350 L
      nameAr: مجمد عمودي إينوكس ببابين 1350 لترا
      brand: Bouiblane
      model: GN1350-BT
      specs:
        - [Volume, 1 350 L bruts]
        - [Plage de température, de −18 à −21 °C]
        - [Ambiance maxi, +40°C]
        - [Classe climatique, '5']
        - [Portes, '2']
        - [Réfrigérant, R290]
        - [Consommation, '11,8 kWh/24h']
        - [Dégivrage, Automatique]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,89 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 1480×830×2010 mm]
        - [Poids net, 196 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '24500.00', stock: 4, deliveryDays: 5, warrantyMonths: 24, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: saiss-equipement, priceMad: '25000.00', stock: 0, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: bouregreg-froid, priceMad: '25400.00', stock: 7, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '26400.00', stock: 3, deliveryDays: 2, warrantyMonths: 12 }
- category: congelateurs
  picture: chest-freezer
  description: Une grande réserve qui consomme peu et tient le froid pendant une coupure. Paniers et bouchon de vidange fournis.
  descriptionAr: مخزن واسع قليل الاستهلاك يحتفظ بالبرودة عند انقطاع الكهرباء. مع سلال وسدادة تفريغ.
  products:
    - name: Congélateur coffre 200 L
      nameAr: مجمد أفقي 200 لتر
      brand: Tazekka
      model: CF-200
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 110W]
        - [Volume utile, 198 litres]
        - [Température, '-24~-18°C']
        - [Gaz réfrigérant, R600a]
        - [Paniers, '1']
        - [Dégivrage, Manuel]
        - [Matière, Acier laqué blanc]
        - [Dim. (LxPxH), 900*560*840mm]
        - [Poids, 33kg]
        - [Dimensions emballé (L x P x H), 0.97 × 0.63 × 0.90 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '2650.00', stock: 15, deliveryDays: 7, warrantyMonths: 6 }
        - { vendor: haouz-pro-cuisine, priceMad: '2750.00', stock: 11, deliveryDays: 6, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '2830.00', stock: 0, deliveryDays: 5, warrantyMonths: 12 }
    - name: Congélateur coffre 300 L
      nameAr: مجمد أفقي 300 لتر
      brand: Ifrane Froid
      model: CC-300
      specs:
        - [Volume utile, 290 litres]
        - [Température, '-24/-18°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Fluide frigorigène, R600a]
        - [Consommation, '0,9 kWh/24h']
        - [Paniers, '1']
        - [Dégivrage, Manuel]
        - [Matériau, Acier laqué blanc]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 140 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 120 x 850 x 650 mm (L x H x P)]
        - [Poids net, 43 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '3900.00', stock: 17, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '4050.00', stock: 0, deliveryDays: 4, warrantyMonths: 12 }
    - name: Congélateur coffre 500 L
      nameAr: مجمد أفقي 500 لتر
      brand: Ifrane Froid
      model: CC-500
      specs:
        - [Volume utile, 485 litres]
        - [Température, '-24/-18°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Fluide frigorigène, R600a]
        - [Consommation, '1,4 kWh/24h']
        - [Paniers, '2']
        - [Dégivrage, Manuel]
        - [Matériau, Acier laqué blanc]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 200 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 560 x 850 x 720 mm (L x H x P)]
        - [Poids net, 62 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '5900.00', stock: 4, deliveryDays: 2, warrantyMonths: 18 }
    - name: Congélateur coffre 700 L
      nameAr: مجمد أفقي 700 لتر
      brand: Bouiblane
      model: CO700
      specs:
        - [Volume net, 670 litres]
        - [Plage de température, de −14 à −24 °C]
        - [Ambiance maxi, +38°C]
        - [Classe climatique, '4']
        - [Réfrigérant, R600a]
        - [Consommation, '2,2 kWh/24h']
        - [Paniers, '3']
        - [Dégivrage, Manuel]
        - [Matériau, Acier laqué blanc]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,3 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 2050×740×870 mm]
        - [Poids net, 84 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '8200.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '8500.00', stock: 1, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '8800.00', stock: 12, deliveryDays: 5, warrantyMonths: 24 }
    - name: Congélateur coffre 400 L
      nameAr: مجمد أفقي 400 لتر
      brand: Ifrane Froid
      model: CC-400
      specs:
        - [Volume utile, 385 litres]
        - [Température, '-24/-18°C']
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Fluide frigorigène, R600a]
        - [Consommation, '1,1 kWh/24h']
        - [Paniers, '2']
        - [Dégivrage, Manuel]
        - [Matériau, Acier laqué blanc]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 170 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 350 x 850 x 700 mm (L x H x P)]
        - [Poids net, 53 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '4800.00', stock: 27, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: bouregreg-froid, priceMad: '4850.00', stock: 15, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '4950.00', stock: 21, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '5100.00', stock: 23, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: souss-chr, priceMad: '5250.00', stock: 18, deliveryDays: 5, warrantyMonths: 18 }
- category: machines-a-glacons
  picture: ice-maker
  description: S’arrête seule quand la réserve est pleine. La production annoncée vaut pour un air à 21 °C et une eau à 15 °C ; elle baisse en été.
  descriptionAr: تتوقف تلقائيا عند امتلاء الخزان. الإنتاج المعلن يخص هواء بحرارة 21 درجة وماء بحرارة 15 درجة، وينخفض صيفا.
  products:
    - name: Machine à glaçons 22 kg par jour
      nameAr: آلة صنع الثلج 22 كلغ في اليوم
      brand: Ifrane Froid
      model: MG-22
      specs:
        - [Production, '22 kg/24 h, réserve 6 kg']
        - [Type de glace, Glaçons pleins]
        - [Condensation, Air]
        - [Température ambiante max., 43 °C]
        - [Fluide frigorigène, R290]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 300 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 355 x 600 x 405 mm (L x H x P)]
        - [Poids net, 29 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '7900.00', stock: 2, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '8200.00', stock: 11, deliveryDays: 4, warrantyMonths: 12 }
    - name: Machine à glaçons 45 kg par jour
      nameAr: آلة صنع الثلج 45 كلغ في اليوم
      brand: Ifrane Froid
      model: MG-45
      specs:
        - [Production, 45 kg/24 h]
        - [Réserve, 16 kg]
        - [Type de glace, Glaçons pleins]
        - [Condensation, Air]
        - [Température ambiante max., 43 °C]
        - [Fluide frigorigène, R290]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 450 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 500 x 690 x 580 mm (L x H x P)]
        - [Poids net, 45 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '12400.00', stock: 5, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '12700.00', stock: 2, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '13200.00', stock: 11, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '13700.00', stock: 6, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '14100.00', stock: 4, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '14600.00', stock: 3, deliveryDays: 2, warrantyMonths: 12 }
    - name: Machine à glaçons 80 kg refroidie par eau
      nameAr: آلة صنع الثلج 80 كلغ بتبريد مائي
      brand: Ifrane Froid
      model: MG-80W
      specs:
        - [Production, 80 kg/24 h]
        - [Réserve, 40 kg]
        - [Type de glace, Glaçons pleins]
        - [Condensation, Eau]
        - [Température ambiante max., 43 °C]
        - [Fluide frigorigène, R290]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 720 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 740 x 920 x 600 mm (L x H x P)]
        - [Poids net, 72 kg]
      offers:
        - { vendor: souss-chr, priceMad: '18900.00', stock: 4, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '19600.00', stock: 5, deliveryDays: 6, warrantyMonths: 12 }
    - name: Machine à glaçons creux 30 kg par jour
      nameAr: آلة صنع الثلج المجوف 30 كلغ في اليوم
      brand: Bouiblane
      model: IC30-C
      specs:
        - [Production, 30 kg/jour]
        - [Réserve, 9 kg]
        - [Type de glace, Glaçons creux]
        - [Condensation, Air]
        - [Ambiance maxi, +38°C]
        - [Réfrigérant, R290]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,34 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 400×510×690 mm]
        - [Poids net, 35 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '8600.00', stock: 3, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '8850.00', stock: 1, deliveryDays: 3, warrantyMonths: 18 }
    - name: Machine à glaçons 150 kg par jour
      nameAr: آلة صنع الثلج 150 كلغ في اليوم
      brand: Bouiblane
      model: IC150
      specs:
        - [Production, 150 kg/jour]
        - [Réserve, 65 kg]
        - [Type de glace, Glaçons pleins]
        - [Condensation, Air]
        - [Ambiance maxi, +40°C]
        - [Réfrigérant, R290]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '1,25 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 840×740×1080 mm]
        - [Poids net, 112 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '29500.00', stock: 9, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: bouregreg-froid, priceMad: '30000.00', stock: 12, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '31300.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '32400.00', stock: 5, deliveryDays: 9, warrantyMonths: 18 }
    - name: Machine à glaçons 25 kg compacte
      nameAr: آلة صنع الثلج مدمجة 25 كلغ
      brand: Tazekka
      model: IM-25
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 240W]
        - [Production, 25kg/24h]
        - [Type de glace, Cubes]
        - [Condensation, Air]
        - [Gaz réfrigérant, R290]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matière, Inox]
        - [Dimensions, 380*450*650]
        - [Poids, 24kg]
        - [Dimensions emballé (L x P x H), 0.45 × 0.52 × 0.71 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '4300.00', stock: 28, deliveryDays: 1, warrantyMonths: 6 }
        - { vendor: bouregreg-froid, priceMad: '4450.00', stock: 2, deliveryDays: 4, warrantyMonths: 6 }
    - name: Machine à glaçons paillettes 90 kg par jour
      nameAr: آلة صنع الثلج المجروش 90 كلغ في اليوم
      brand: Bouiblane
      model: FL90
      specs:
        - [Production, 90 kg/jour]
        - [Réserve, 20 kg]
        - [Type de glace, Paillettes]
        - [Condensation, Air]
        - [Ambiance maxi, +40°C]
        - [Réfrigérant, R290]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,55 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 500×660×800 mm]
        - [Poids net, 61 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '23500.00', stock: 7, deliveryDays: 8, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '24500.00', stock: 2, deliveryDays: 5, warrantyMonths: 12 }
- category: chambres-froides
  picture: blast-chiller
  description: Fait passer un plat de +63 à +10 °C en moins de deux heures, ou le surgèle. Le cycle suit la sonde à cœur.
  descriptionAr: تبرد الطبق من 63 إلى 10 درجات في أقل من ساعتين أو تجمده. تتبع الدورة مسبار الحرارة.
  products:
    - name: Cellule de refroidissement 3 niveaux
      nameAr: خلية تبريد سريع 3 مستويات
      brand: Bouiblane
      model: BC3
      specs:
        - [Capacité, 3 x GN 1/1]
        - [Refroidissement par cycle, 10 kg]
        - [Surgélation par cycle, 6 kg]
        - [Ambiance maxi, +38°C]
        - [Classe climatique, '4']
        - [Puissance frigorifique, 450 W]
        - [Réfrigérant, R290]
        - [Sonde à cœur, Oui]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,6 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 620×680×560 mm]
        - [Poids net, 54 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '19500.00', stock: 4, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '19800.00', stock: 2, deliveryDays: 8, warrantyMonths: 12 }
    - name: Cellule de refroidissement 5 niveaux
      nameAr: خلية تبريد سريع 5 مستويات
      brand: Ifrane Froid
      model: CR-5
      specs:
        - [Capacité, 5 x GN 1/1]
        - [Refroidissement par cycle, 18 kg]
        - [Surgélation par cycle, 12 kg]
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Puissance frigorifique, 940 W]
        - [Fluide frigorigène, R290]
        - [Sonde à cœur, Oui]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 1 100 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 790 x 860 x 760 mm (L x H x P)]
        - [Poids net, 102 kg]
      offers:
        - { vendor: souss-chr, priceMad: '28900.00', stock: 12, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '29900.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '31100.00', stock: 3, deliveryDays: 7, warrantyMonths: 24 }
    - name: Cellule de refroidissement 10 niveaux
      nameAr: خلية تبريد سريع 10 مستويات
      brand: Ifrane Froid
      model: CR-10
      specs:
        - [Capacité, 10 x GN 1/1]
        - [Refroidissement par cycle, 38 kg]
        - [Surgélation par cycle, 25 kg]
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Puissance frigorifique, 2100 W]
        - [Fluide frigorigène, R290]
        - [Sonde à cœur, Oui]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Tension, 380–415V / 50Hz]
        - [Phases, Triphasé]
        - [Puissance absorbée, 2 400 W]
        - [Branchement, Câblage direct]
        - [Dimensions, 790 x 1 630 x 820 mm (L x H x P)]
        - [Poids net, 168 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '49500.00', stock: 3, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '50500.00', stock: 2, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '51900.00', stock: 0, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '53200.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
- category: chambres-froides
  picture: cold-room
  description: Livrée en panneaux à assembler sur place, avec sol, porte et groupe monobloc. Montage et rayonnages en sus.
  descriptionAr: تسلم ألواحا تركب في عين المكان مع الأرضية والباب ووحدة التبريد. التركيب والرفوف غير مشمولين.
  products:
    - name: Chambre froide positive 5 m³
      nameAr: غرفة تبريد موجبة 5 م³
      brand: Ifrane Froid
      model: CF-5P
      specs:
        - [Volume intérieur, 5 m³]
        - [Température, 0/+8°C]
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Isolation, 80 mm]
        - [Puissance frigorifique, 980 W]
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R290]
        - [Livraison, En kit]
        - [Matériau, Panneaux laqués]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 750 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 1 740 x 2 140 x 1 740 mm (L x H x P)]
        - [Poids net, 310 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '38500.00', stock: 2, deliveryDays: 11, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '39300.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '39900.00', stock: 4, deliveryDays: 10, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '41100.00', stock: 2, deliveryDays: 9, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '41900.00', stock: 2, deliveryDays: 8, warrantyMonths: 12 }
    - name: Chambre froide positive 10 m³
      nameAr: غرفة تبريد موجبة 10 م³
      brand: Ifrane Froid
      model: CF-10P
      specs:
        - [Volume intérieur, '10,1 m³']
        - [Température, 0/+8°C]
        - [Température ambiante max., 43 °C]
        - [Classe climatique, '5']
        - [Isolation, 80 mm]
        - [Puissance frigorifique, 1650 W]
        - [Nombre de portes, '1']
        - [Fluide frigorigène, R290]
        - [Livraison, En kit]
        - [Matériau, Panneaux laqués]
        - [Énergie, Électrique]
        - [Tension, 220–240V / 50Hz]
        - [Phases, Monophasé]
        - [Puissance absorbée, 1 150 W]
        - [Branchement, Prise 16 A]
        - [Dimensions, 2 140 x 2 140 x 2 740 mm (L x H x P)]
        - [Poids net, 450 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '54000.00', stock: 3, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '55300.00', stock: 4, deliveryDays: 14, warrantyMonths: 12 }
    - name: Chambre froide négative 7 m³
      nameAr: غرفة تبريد للتجميد 7 م³
      brand: Bouiblane
      model: CN7-BT
      specs:
        - [Volume intérieur, '7,2 m³']
        - [Plage de température, de −18 à −22 °C]
        - [Ambiance maxi, +40°C]
        - [Classe climatique, '5']
        - [Isolation, 100 mm]
        - [Puissance frigorifique, 1350 W]
        - [Portes, '1']
        - [Réfrigérant, R290]
        - [Livraison, En kit]
        - [Matériau, Panneaux laqués]
        - [Énergie, Électrique]
        - [Alimentation électrique, '380 V tri + N, 50 Hz']
        - [Puissance totale, '1,9 kW']
        - [Branchement, Câblage direct]
        - [Dimensions extérieures (LxPxH), 2000×2200×2200 mm]
        - [Poids net, 440 kg]
      offers:
        - { vendor: bouregreg-froid, priceMad: '62000.00', stock: 4, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '64600.00', stock: 2, deliveryDays: 10, warrantyMonths: 12 }
