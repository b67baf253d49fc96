- category: lave-vaisselle
  picture: front-dishwasher
  description: Se loge sous un plan de travail, lave à 60 °C et rince à 85 °C. Livré avec deux paniers.
  descriptionAr: توضع تحت سطح العمل، تغسل بحرارة 60 درجة وتشطف بحرارة 85. مع سلتين.
  products:
    - name: Lave-vaisselle frontal panier 50 × 50
      nameAr: غسالة أواني بباب أمامي سلة 50×50
      brand: Ouzoud
      model: LV-50
      specs:
        - [Type, Frontal]
        - [Panier, 500 x 500 mm]
        - [Paniers par heure, '30']
        - [Hauteur de passage, 320 mm]
        - [Eau par cycle, '2,8 L']
        - [Pompe de vidange, Non]
        - [Doseurs, Rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 28 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '3,4 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 580×610×820 mm]
        - [Poids net, 56 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '14900.00', stock: 4, deliveryDays: 9, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '15300.00', stock: 7, deliveryDays: 8, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '16000.00', stock: 3, deliveryDays: 4, warrantyMonths: 24 }
    - name: Lave-vaisselle frontal avec pompe de vidange
      nameAr: غسالة أواني بباب أمامي مع مضخة تفريغ
      brand: Ouzoud
      model: LV-50P
      specs:
        - [Type, Frontal]
        - [Panier, 500 x 500 mm]
        - [Paniers par heure, '30']
        - [Hauteur de passage, 320 mm]
        - [Eau par cycle, '2,6 L']
        - [Pompe de vidange, Oui]
        - [Doseurs, Lavage et rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 28 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '3,5 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 580×610×820 mm]
        - [Poids net, 59 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '17400.00', stock: 4, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '18000.00', stock: 0, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '18500.00', stock: 7, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '19300.00', stock: 3, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '19800.00', stock: 12, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '20100.00', stock: 12, deliveryDays: 8, warrantyMonths: 24 }
    - name: Lave-vaisselle frontal triphasé double paroi
      nameAr: غسالة أواني بباب أمامي ثلاثية الطور بجدار مزدوج
      brand: Ouzoud
      model: LV-50T
      specs:
        - [Type, Frontal]
        - [Panier, 500 x 500 mm]
        - [Paniers par heure, '60']
        - [Hauteur de passage, 360 mm]
        - [Eau par cycle, '2,3 L']
        - [Pompe de vidange, Oui]
        - [Doseurs, Lavage et rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 28 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '380 V tri + N, 50 Hz']
        - [Puissance totale, '6,7 kW']
        - [Branchement, Câblage direct]
        - [Dimensions extérieures (LxPxH), 600×620×830 mm]
        - [Poids net, 67 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '21500.00', stock: 8, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '22400.00', stock: 2, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: oriental-inox, priceMad: '22800.00', stock: 9, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '23700.00', stock: 0, deliveryDays: 2, warrantyMonths: 24 }
    - name: Lave-vaisselle frontal 40 paniers par heure
      nameAr: غسالة أواني بباب أمامي 40 سلة في الساعة
      brand: Toubkal
      model: TW-500
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 230V 1PH 23A]
        - [Puissance, 5.1 KW]
        - [Type, Frontal]
        - [Panier, 500 x 500 mm]
        - [Paniers/h, '40']
        - [Hauteur de passage, 340 mm]
        - [Eau par cycle, '2,5 L']
        - [Pompe de vidange, Oui]
        - [Doseurs, Rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 28 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, L59xP62xH83 cm]
        - [Poids, 61 Kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '16200.00', stock: 8, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '16400.00', stock: 8, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '16700.00', stock: 5, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '17100.00', stock: 0, deliveryDays: 4, warrantyMonths: 24 }
    - name: Lave-vaisselle frontal à cycle unique
      nameAr: غسالة أواني بباب أمامي بدورة واحدة
      brand: Tazekka
      model: DW-50
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V / 380V]
        - [Puissance, 3600W]
        - [Type, Frontal]
        - [Panier, 500 x 500 mm]
        - [Paniers par heure, '20']
        - [Eau par cycle, 3 L]
        - [Doseurs, Rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 28 mm]
        - [Matière, Inox AISI 304]
        - [Dim. (LxPxH), 570*600*820mm]
        - [Poids, 52kg]
        - [Dimensions emballé (L x P x H), 0.64 × 0.67 × 0.97 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '11900.00', stock: 9, deliveryDays: 6, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '12400.00', stock: 8, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '12900.00', stock: 0, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '13400.00', stock: 3, deliveryDays: 9, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '13700.00', stock: 1, deliveryDays: 4, warrantyMonths: 12 }
- category: lave-vaisselle
  picture: hood-dishwasher
  description: Les paniers glissent à hauteur de table et le cycle démarre à la fermeture du capot. Pour 100 couverts et plus ; tables d’entrée et de sortie en sus.
  descriptionAr: تنزلق السلال على مستوى الطاولة وتبدأ الدورة عند إغلاق الغطاء. لمئة وجبة فأكثر، وطاولتا الدخول والخروج غير مشمولتين.
  products:
    - name: Lave-vaisselle à capot 40 paniers par heure
      nameAr: غسالة أواني بغطاء علوي 40 سلة في الساعة
      brand: Ouzoud
      model: LC-40
      specs:
        - [Type, À capot]
        - [Panier, 500 x 500 mm]
        - [Paniers par heure, '40']
        - [Hauteur de passage, 410 mm]
        - [Eau par cycle, '2,8 L']
        - [Pompe de vidange, Non]
        - [Doseurs, Rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '380 V tri + N, 50 Hz']
        - [Puissance totale, '6,8 kW']
        - [Branchement, Câblage direct]
        - [Dimensions extérieures (LxPxH), 650×750×1480 mm]
        - [Poids net, 104 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '29900.00', stock: 8, deliveryDays: 11, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '30500.00', stock: 5, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '31800.00', stock: 7, deliveryDays: 4, warrantyMonths: 12 }
    - name: Lave-vaisselle à capot 60 paniers par heure
      nameAr: غسالة أواني بغطاء علوي 60 سلة في الساعة
      brand: Ouzoud
      model: LC-60
      specs:
        - [Type, À capot]
        - [Panier, 500 x 500 mm]
        - [Paniers par heure, '60']
        - [Hauteur de passage, 440 mm]
        - [Eau par cycle, '2,4 L']
        - [Pompe de vidange, Oui]
        - [Doseurs, Lavage et rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '380 V tri + N, 50 Hz']
        - [Puissance totale, '9,9 kW']
        - [Branchement, Câblage direct]
        - [Dimensions extérieures (LxPxH), 720×780×1510 mm]
        - [Poids net, 122 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '37500.00', stock: 4, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '37900.00', stock: 2, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '38500.00', stock: 3, deliveryDays: 7, warrantyMonths: 12 }
    - name: Lave-vaisselle à capot avec récupérateur de chaleur
      nameAr: غسالة أواني بغطاء علوي مع مسترجع للحرارة
      brand: Ouzoud
      model: LC-72R
      specs:
        - [Type, À capot]
        - [Panier, 500 x 500 mm]
        - [Paniers par heure, '72']
        - [Hauteur de passage, 440 mm]
        - [Eau par cycle, 2 L]
        - [Pompe de vidange, Oui]
        - [Doseurs, Lavage et rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '380 V tri + N, 50 Hz']
        - [Puissance totale, '12,5 kW']
        - [Branchement, Câblage direct]
        - [Dimensions extérieures (LxPxH), 720×820×2150 mm]
        - [Poids net, 158 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '58000.00', stock: 3, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '60100.00', stock: 4, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '60600.00', stock: 4, deliveryDays: 6, warrantyMonths: 12 }
    - name: Lave-vaisselle à capot 48 paniers par heure
      nameAr: غسالة أواني بغطاء علوي 48 سلة في الساعة
      brand: Toubkal
      model: TW-1000
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH 13A]
        - [Puissance, 8.6 KW]
        - [Type, À capot]
        - [Panier, 500 x 500 mm]
        - [Paniers/h, '48']
        - [Hauteur de passage, 420 mm]
        - [Eau par cycle, '2,7 L']
        - [Pompe de vidange, En option]
        - [Doseurs, Rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, L69xP79xH150 cm]
        - [Poids, 112 Kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '33400.00', stock: 4, deliveryDays: 11, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '34200.00', stock: 2, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '34700.00', stock: 4, deliveryDays: 2, warrantyMonths: 24 }
    - name: Lave-vaisselle à capot double paroi 65 paniers par heure
      nameAr: غسالة أواني بغطاء علوي بجدار مزدوج 65 سلة في الساعة
      brand: Toubkal
      model: TW-1200
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH 16A]
        - [Puissance, 11 KW]
        - [Type, À capot]
        - [Panier, 500 x 500 mm]
        - [Paniers/h, '65']
        - [Hauteur de passage, 450 mm]
        - [Eau par cycle, '2,2 L']
        - [Pompe de vidange, Oui]
        - [Doseurs, Lavage et rinçage]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, L74xP82xH153 cm]
        - [Poids, 134 Kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '44900.00', stock: 4, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '46500.00', stock: 3, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '47500.00', stock: 3, deliveryDays: 8, warrantyMonths: 12 }
- category: lave-vaisselle
  picture: glasswasher
  description: Lave verres à thé, tasses et soucoupes en deux minutes, sous le comptoir.
  descriptionAr: تغسل كؤوس الشاي والفناجين والصحون الصغيرة في دقيقتين، تحت الكونطوار.
  products:
    - name: Lave-verres panier 35 × 35
      nameAr: غسالة كؤوس سلة 35×35
      brand: Ouzoud
      model: VR-35
      specs:
        - [Type, Lave-verres]
        - [Panier, 350 x 350 mm]
        - [Paniers par heure, '30']
        - [Hauteur de passage, 220 mm]
        - [Eau par cycle, '1,8 L']
        - [Pompe de vidange, Non]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '2,7 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 420×470×610 mm]
        - [Poids net, 31 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '8900.00', stock: 8, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '9050.00', stock: 2, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '9450.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
    - name: Lave-verres panier 40 × 40 avec vidange
      nameAr: غسالة كؤوس سلة 40×40 مع مضخة تفريغ
      brand: Ouzoud
      model: VR-40P
      specs:
        - [Type, Lave-verres]
        - [Panier, 400 x 400 mm]
        - [Paniers par heure, '30']
        - [Hauteur de passage, 290 mm]
        - [Eau par cycle, 2 L]
        - [Pompe de vidange, Oui]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '3,1 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 470×530×710 mm]
        - [Poids net, 39 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '11800.00', stock: 6, deliveryDays: 12, warrantyMonths: 24, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: saiss-equipement, priceMad: '12000.00', stock: 2, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '12400.00', stock: 3, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: souss-chr, priceMad: '12800.00', stock: 5, deliveryDays: 2, warrantyMonths: 12 }
    - name: Lave-verres panier 40 × 40
      nameAr: غسالة كؤوس سلة 40×40
      brand: Toubkal
      model: TW-400
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 230V 1PH 13A]
        - [Puissance, 3 KW]
        - [Type, Lave-verres]
        - [Panier, 400 x 400 mm]
        - [Paniers/h, '30']
        - [Hauteur de passage, 270 mm]
        - [Eau par cycle, '2,2 L']
        - [Pompe de vidange, Non]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 24 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, L47xP52xH70 cm]
        - [Poids, 37 Kg]
        - [Dimensions emballé (L x P x H), 0.54 × 0.59 × 0.76 m]
      offers:
        - { vendor: souss-chr, priceMad: '10400.00', stock: 0, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '10600.00', stock: 10, deliveryDays: 7, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: saiss-equipement, priceMad: '10700.00', stock: 2, deliveryDays: 1, warrantyMonths: 12 }
- category: plonges
  picture: sink
  description: Bacs à angles arrondis, dosseret et pieds réglables. Bondes et surverses fournies, robinet en sus.
  descriptionAr: أحواض بزوايا مستديرة وحاجز خلفي وأرجل قابلة للضبط. مع المصارف، والصنبور غير مشمول.
  products:
    - name: Plonge inox 1 bac 70 cm
      nameAr: حوض غسيل إينوكس مفرد 70 سم
      brand: Sebou Inox
      model: PG-71
      specs:
        - [Nombre de bacs, '1']
        - [Taille des bacs, 500 x 500 x 300 mm]
        - [Égouttoir, Sans]
        - [Dimensions (L x P x H), 700 x 700 x 850 mm]
        - [Évacuation, Ø 40 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, 19 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '1950.00', stock: 5, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1990.00', stock: 7, deliveryDays: 3, warrantyMonths: 12 }
    - name: Plonge inox 1 bac avec égouttoir 120 cm
      nameAr: حوض غسيل إينوكس مفرد مع مصفاة 120 سم
      brand: Sebou Inox
      model: PG-121
      specs:
        - [Nombre de bacs, '1']
        - [Taille des bacs, 500 x 500 x 300 mm]
        - [Égouttoir, À droite]
        - [Dimensions (L x P x H), 1 200 x 700 x 850 mm]
        - [Évacuation, Ø 40 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, 28 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '2750.00', stock: 0, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '2810.00', stock: 23, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '2890.00', stock: 9, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '2950.00', stock: 0, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '3030.00', stock: 0, deliveryDays: 7, warrantyMonths: 12 }
    - name: Plonge inox 2 bacs 120 cm
      nameAr: حوض غسيل إينوكس مزدوج 120 سم
      brand: Sebou Inox
      model: PG-122
      specs:
        - [Nombre de bacs, '2']
        - [Taille des bacs, 500 x 500 x 300 mm]
        - [Égouttoir, Sans]
        - [Dimensions (L x P x H), 1 200 x 700 x 850 mm]
        - [Évacuation, Ø 40 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, 33 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '3300.00', stock: 29, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '3450.00', stock: 29, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '3550.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '3700.00', stock: 22, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '3800.00', stock: 14, deliveryDays: 5, warrantyMonths: 12 }
    - name: Plonge inox 2 bacs avec égouttoir 180 cm
      nameAr: حوض غسيل إينوكس مزدوج مع مصفاة 180 سم
      brand: Sebou Inox
      model: PG-182
      specs:
        - [Nombre de bacs, '2']
        - [Taille des bacs, 500 x 500 x 300 mm]
        - [Égouttoir, À gauche]
        - [Dimensions (L x P x H), 1 800 x 700 x 850 mm]
        - [Évacuation, Ø 40 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, 45 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '4500.00', stock: 12, deliveryDays: 2, warrantyMonths: 12 }
    - name: Plonge inox 2 bacs avec égouttoir 140 cm
      nameAr: حوض غسيل إينوكس مزدوج مع مصفاة 140 سم
      brand: Toubkal
      model: TPG-142
      specs:
        - [Nombre de bacs, '2']
        - [Taille des bacs, 400 x 400 x 250 mm]
        - [Égouttoir, À droite]
        - [Dimensions, L140xP60xH85 cm]
        - [Évacuation, Ø 40 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, 34 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '3650.00', stock: 19, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '3750.00', stock: 8, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '3850.00', stock: 15, deliveryDays: 4, warrantyMonths: 12 }
    - name: Plonge inox 1 bac à marmites 100 cm
      nameAr: حوض غسيل إينوكس للطناجر الكبيرة 100 سم
      brand: Sebou Inox
      model: PG-101M
      specs:
        - [Nombre de bacs, '1']
        - [Taille des bacs, 800 x 500 x 380 mm]
        - [Égouttoir, Sans]
        - [Dimensions (L x P x H), 1 000 x 700 x 850 mm]
        - [Évacuation, Ø 40 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, 30 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '3100.00', stock: 6, deliveryDays: 4, warrantyMonths: 12 }
- category: plonges
  picture: hand-basin
  description: L’eau coule sans toucher le robinet. Livré avec col de cygne et siphon.
  descriptionAr: يجري الماء دون لمس الصنبور. مع صنبور مقوس وسيفون.
  products:
    - name: Lave-mains inox à commande au genou
      nameAr: مغسلة يدين إينوكس تعمل بالركبة
      brand: Sebou Inox
      model: LM-40
      specs:
        - [Commande, Au genou]
        - [Dimensions (L x P x H), 400 x 340 x 220 mm]
        - [Arrivée d’eau, 1/2"]
        - [Évacuation, Ø 32 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, 5 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '1090.00', stock: 15, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '1120.00', stock: 20, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1140.00', stock: 15, deliveryDays: 3, warrantyMonths: 12 }
    - name: Lave-mains inox à détection
      nameAr: مغسلة يدين إينوكس بمستشعر
      brand: Sebou Inox
      model: LM-45E
      specs:
        - [Commande, 'Cellule infrarouge, sur piles']
        - [Dimensions (L x P x H), 450 x 380 x 250 mm]
        - [Arrivée d’eau, 1/2"]
        - [Évacuation, Ø 32 mm]
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Poids net, '6,5 kg']
      offers:
        - { vendor: souss-chr, priceMad: '2300.00', stock: 10, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '2390.00', stock: 25, deliveryDays: 1, warrantyMonths: 12 }
- category: materiel-nettoyage
  picture: pedal-bin
  description: S’ouvre au pied pour garder les mains propres. Parois lisses, faciles à désinfecter.
  descriptionAr: تفتح بالقدم لتبقى اليدان نظيفتين. جوانب ملساء سهلة التعقيم.
  products:
    - name: Poubelle à pédale 30 L
      nameAr: سلة نفايات بدواسة 30 لترا
      brand: Zahra Net
      model: PB-30
      specs:
        - [Usage, Déchets de cuisine]
        - [Contenance, 30 L]
        - [Matière, Polypropylène]
        - [Roues, Non]
        - [Pièces par colis, '1']
      offers:
        - { vendor: saiss-equipement, priceMad: '240.00', stock: 53, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '245.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '255.00', stock: 125, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '260.00', stock: 173, deliveryDays: 2, warrantyMonths: 0 }
    - name: Poubelle à pédale inox 50 L
      nameAr: سلة نفايات بدواسة إينوكس 50 لترا
      brand: Sebou Inox
      model: PB-50X
      specs:
        - [Usage, Déchets de cuisine]
        - [Contenance, 50 L]
        - [Matériau, Inox]
        - [Roues, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '980.00', stock: 119, deliveryDays: 11, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '1000.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '1020.00', stock: 76, deliveryDays: 2, warrantyMonths: 0 }
    - name: Poubelle à pédale inox 100 L
      nameAr: سلة نفايات بدواسة إينوكس 100 لتر
      brand: Sebou Inox
      model: PB-100X
      specs:
        - [Usage, Déchets de cuisine]
        - [Contenance, 100 L]
        - [Matériau, Inox]
        - [Roues, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '1490.00', stock: 30, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '1550.00', stock: 10, deliveryDays: 2, warrantyMonths: 0 }
- category: materiel-nettoyage
  picture: mop-bucket
  description: Sur roulettes, avec une presse qui essore la frange sans se baisser.
  descriptionAr: بعجلات ومعصرة لعصر الممسحة دون انحناء.
  products:
    - name: Seau de lavage 25 L avec presse
      nameAr: سطل تنظيف 25 لترا مع معصرة
      brand: Zahra Net
      model: SP-25
      specs:
        - [Usage, Sols]
        - [Contenance, 25 L]
        - [Nombre de seaux, '1']
        - [Matière, Polypropylène]
        - [Pièces par colis, '1']
      offers:
        - { vendor: emballages-zenata, priceMad: '390.00', stock: 82, deliveryDays: 3, warrantyMonths: 0 }
    - name: Seau de lavage double avec presse
      nameAr: سطل تنظيف مزدوج مع معصرة
      brand: Safwa Pro
      model: SP2-50
      specs:
        - [Usage, Sols]
        - [Contenance, 50 L]
        - [Nombre de seaux, '2']
        - [Matériau, Polypropylène]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: detroit-horeca, priceMad: '790.00', stock: 2, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '800.00', stock: 157, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '820.00', stock: 150, deliveryDays: 4, warrantyMonths: 0 }
- category: anti-insectes
  picture: insect-killer
  description: Attire mouches et moustiques par lumière UV. En zone de préparation, choisir un modèle à plaque de glu.
  descriptionAr: يجذب الذباب والبعوض بالأشعة فوق البنفسجية. في أماكن التحضير يختار طراز بلوح لاصق.
  products:
    - name: Désinsectiseur à grille 80 m²
      nameAr: جهاز مكافحة الحشرات بشبكة كهربائية 80 م²
      brand: Tazekka
      model: IK-30
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 35W]
        - [Capture, Grille électrique]
        - [Surface couverte, 80 m²]
        - [Tubes, 2 tubes UV de 15 W]
        - [Fixation, Suspendue]
        - [Matière, Aluminium]
        - [Dim. (LxPxH), 500*100*300mm]
        - [Poids, 2.6kg]
        - [Dimensions emballé (L x P x H), 0.57 × 0.17 × 0.36 m]
      offers:
        - { vendor: emballages-zenata, priceMad: '340.00', stock: 6, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: souss-chr, priceMad: '350.00', stock: 0, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '355.00', stock: 1, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '365.00', stock: 27, deliveryDays: 10, warrantyMonths: 6, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: nakaa-hygiene, priceMad: '375.00', stock: 8, deliveryDays: 2, warrantyMonths: 12 }
    - name: Désinsectiseur à glu 100 m²
      nameAr: جهاز مكافحة الحشرات بلوح لاصق 100 م²
      brand: Safwa Pro
      model: DG-30
      specs:
        - [Capture, Plaque de glu]
        - [Surface couverte, 100 m²]
        - [Tubes, 2 tubes UV de 15 W]
        - [Fixation, Murale]
        - [Matériau, Aluminium]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 36 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 520 x 120 x 320 mm]
        - [Poids net, '3,2 kg']
      offers:
        - { vendor: detroit-horeca, priceMad: '890.00', stock: 30, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '920.00', stock: 7, deliveryDays: 1, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '960.00', stock: 26, deliveryDays: 2, warrantyMonths: 18 }
- category: produits-entretien
  picture: dish-detergent
  description: Dissout les graisses et les traces de thé et de café, même en eau dure. Respecter le dosage et rincer à l’eau potable.
  descriptionAr: يزيل الدهون وآثار الشاي والقهوة حتى في الماء الكلسي. تحترم الجرعة ويشطف بالماء الصالح للشرب.
  products:
    - name: Détergent pour lave-vaisselle 5 L
      nameAr: منظف لغسالة الأواني 5 لترات
      brand: Safwa Pro
      model: LM-5
      specs:
        - [Usage, Vaisselle en machine]
        - [Contenance, 5 L]
        - [Dosage, 2 à 3 ml/L]
        - [Contact alimentaire, Oui]
        - [pH, '13']
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '145.00', stock: 181, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '151.50', stock: 127, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '154.00', stock: 96, deliveryDays: 2, warrantyMonths: 0 }
    - name: Détergent pour lave-vaisselle 20 L
      nameAr: منظف لغسالة الأواني 20 لترا
      brand: Safwa Pro
      model: LM-20
      specs:
        - [Usage, Vaisselle en machine]
        - [Contenance, 20 L]
        - [Dosage, 2 à 3 ml/L]
        - [Contact alimentaire, Oui]
        - [pH, '13']
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: souss-chr, priceMad: '490.00', stock: 180, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '510.00', stock: 105, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '520.00', stock: 195, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '530.00', stock: 2, deliveryDays: 2, warrantyMonths: 0 }
    - name: Liquide vaisselle citron 5 L
      nameAr: سائل غسل الأواني بالليمون 5 لترات
      brand: Zahra Net
      model: LV5-C
      specs:
        - [Usage, Vaisselle à la main]
        - [Contenance, 5 L]
        - [Dosage, 2 ml/L]
        - [Contact alimentaire, Oui]
        - [pH, '7']
        - [Pièces par colis, '1']
      offers:
        - { vendor: nakaa-hygiene, priceMad: '58.00', stock: 212, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '59.00', stock: 62, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '59.50', stock: 2, deliveryDays: 8, warrantyMonths: 0 }
    - name: Liquide vaisselle concentré 20 L
      nameAr: سائل غسل الأواني مركز 20 لترا
      brand: Zahra Net
      model: LV20
      specs:
        - [Usage, Vaisselle à la main]
        - [Contenance, 20 L]
        - [Dosage, 1 ml/L]
        - [Contact alimentaire, Oui]
        - [pH, '7']
        - [Pièces par colis, '1']
      offers:
        - { vendor: saiss-equipement, priceMad: '195.00', stock: 92, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '205.00', stock: 239, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '210.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
- category: produits-entretien
  picture: rinse-aid
  description: Fait sécher verres et assiettes sans traces. S’utilise avec le doseur de la machine.
  descriptionAr: يجفف الكؤوس والصحون دون آثار. يستعمل مع موزع الغسالة.
  products:
    - name: Liquide de rinçage 5 L
      nameAr: سائل شطف 5 لترات
      brand: Safwa Pro
      model: RM-5
      specs:
        - [Usage, Rinçage en machine]
        - [Contenance, 5 L]
        - [Dosage, '0,3 ml/L']
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: nakaa-hygiene, priceMad: '165.00', stock: 71, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '170.00', stock: 130, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '175.00', stock: 2, deliveryDays: 2, warrantyMonths: 0 }
    - name: Liquide de rinçage eau dure 20 L
      nameAr: سائل شطف للماء الكلسي 20 لترا
      brand: Safwa Pro
      model: RM-20
      specs:
        - [Usage, Rinçage en machine]
        - [Contenance, 20 L]
        - [Dosage, '0,2 à 0,5 ml/L']
        - [Contact alimentaire, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: nakaa-hygiene, priceMad: '560.00', stock: 224, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '580.00', stock: 0, deliveryDays: 3, warrantyMonths: 0 }
- category: produits-entretien
  picture: bleach
  description: Désinfecte sols, sanitaires et surfaces lavables. Diluer à l’eau froide et ne jamais mélanger à un autre produit.
  descriptionAr: يعقم الأرضيات والمرافق الصحية والأسطح. يخفف بالماء البارد ولا يخلط أبدا بمنتج آخر.
  products:
    - name: Eau de Javel 12° bidon de 5 L
      nameAr: ماء جافيل 12 درجة، 5 لترات
      brand: Zahra Net
      model: JV5
      specs:
        - [Usage, Désinfection]
        - [Contenance, 5 L]
        - [Concentration, 12° chlorométriques]
        - [Dosage, 20 ml/L]
        - [Contact alimentaire, 'Oui, après rinçage']
        - [Pièces par colis, '1']
      offers:
        - { vendor: detroit-horeca, priceMad: '32.00', stock: 95, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '32.50', stock: 72, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '34.00', stock: 79, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '34.50', stock: 157, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '36.00', stock: 211, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '37.50', stock: 112, deliveryDays: 4, warrantyMonths: 0 }
    - name: Eau de Javel 12° bidon de 20 L
      nameAr: ماء جافيل 12 درجة، 20 لترا
      brand: Zahra Net
      model: JV20
      specs:
        - [Usage, Désinfection]
        - [Contenance, 20 L]
        - [Concentration, 12° chlorométriques]
        - [Dosage, 20 ml/L]
        - [Contact alimentaire, 'Oui, après rinçage']
        - [Pièces par colis, '1']
      offers:
        - { vendor: nakaa-hygiene, priceMad: '110.00', stock: 115, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '113.50', stock: 0, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '115.50', stock: 0, deliveryDays: 8, warrantyMonths: 0 }
    - name: Eau de Javel 12° carton de 12 × 1 L
      nameAr: ماء جافيل 12 درجة، علبة من 12 قنينة
      brand: Safwa Pro
      model: JV-1X12
      specs:
        - [Usage, Désinfection]
        - [Contenance, 1 L]
        - [Concentration, 12° chlorométriques]
        - [Dosage, 20 ml/L]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: souss-chr, priceMad: '96.00', stock: 48, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '97.50', stock: 86, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '101.00', stock: 166, deliveryDays: 3, warrantyMonths: 0 }
- category: produits-entretien
  picture: degreaser
  description: Décolle les dépôts gras et brûlés. Porter des gants, laisser agir puis rincer abondamment.
  descriptionAr: يزيل الدهون والرواسب المحروقة. تلبس القفازات ويترك ليتفاعل ثم يشطف جيدا.
  products:
    - name: Dégraissant pour fours et grills 5 L
      nameAr: مزيل دهون الأفران والشوايات 5 لترات
      brand: Safwa Pro
      model: DF-5
      specs:
        - [Usage, Fours et grills]
        - [Contenance, 5 L]
        - [Dosage, Pur]
        - [Contact alimentaire, 'Oui, après rinçage']
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: souss-chr, priceMad: '175.00', stock: 1, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '180.00', stock: 128, deliveryDays: 2, warrantyMonths: 0 }
    - name: Dégraissant cuisine en spray, 6 × 750 ml
      nameAr: مزيل دهون المطبخ، 6 بخاخات
      brand: Zahra Net
      model: DC75
      specs:
        - [Usage, Surfaces]
        - [Contenance, 750 ml]
        - [Dosage, Prêt à l’emploi]
        - [Contact alimentaire, Oui]
        - [Pièces par colis, '6']
      offers:
        - { vendor: nakaa-hygiene, priceMad: '150.00', stock: 177, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '155.00', stock: 126, deliveryDays: 6, warrantyMonths: 0 }
    - name: Dégraissant pour sols 5 L
      nameAr: مزيل دهون الأرضيات 5 لترات
      brand: Zahra Net
      model: DS5
      specs:
        - [Usage, Sols]
        - [Contenance, 5 L]
        - [Dosage, 10 ml/L]
        - [Contact alimentaire, Non]
        - [Pièces par colis, '1']
      offers:
        - { vendor: nakaa-hygiene, priceMad: '85.00', stock: 109, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '87.00', stock: 158, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '89.00', stock: 78, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '91.50', stock: 109, deliveryDays: 3, warrantyMonths: 0 }
    - name: Nettoyant pour groupes de machine à café 1 L
      nameAr: منظف رؤوس آلة القهوة 1 لتر
      brand: Safwa Pro
      model: NC-1
      specs:
        - [Usage, Machines à café]
        - [Contenance, 1 L]
        - [Dosage, 10 ml par groupe]
        - [Contact alimentaire, 'Oui, après rinçage']
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: detroit-horeca, priceMad: '120.00', stock: 72, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '122.00', stock: 226, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '126.00', stock: 192, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '131.00', stock: 149, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: nakaa-hygiene, priceMad: '134.00', stock: 83, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '139.00', stock: 54, deliveryDays: 4, warrantyMonths: 0 }
- category: produits-entretien
  picture: hand-soap
  description: Formule douce pour des lavages fréquents, en cuisine comme aux sanitaires.
  descriptionAr: تركيبة لطيفة للغسل المتكرر في المطبخ والمرافق الصحية.
  products:
    - name: Savon pour les mains désinfectant 5 L
      nameAr: صابون اليدين معقم 5 لترات
      brand: Safwa Pro
      model: SM-5
      specs:
        - [Usage, Mains]
        - [Contenance, 5 L]
        - [Parfum, Sans parfum]
        - [Dosage, 3 ml par lavage]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: nakaa-hygiene, priceMad: '115.00', stock: 89, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '116.50', stock: 142, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '118.00', stock: 94, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '121.50', stock: 211, deliveryDays: 4, warrantyMonths: 0 }
    - name: Savon pour les mains fleur d’oranger 5 L
      nameAr: صابون اليدين بزهر البرتقال 5 لترات
      brand: Zahra Net
      model: SM5-F
      specs:
        - [Usage, Mains]
        - [Contenance, 5 L]
        - [Parfum, Fleur d’oranger]
        - [Dosage, 3 ml par lavage]
        - [Pièces par colis, '1']
      offers:
        - { vendor: nakaa-hygiene, priceMad: '68.00', stock: 164, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: emballages-zenata, priceMad: '70.00', stock: 136, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '72.00', stock: 57, deliveryDays: 2, warrantyMonths: 0 }
    - name: Savon pour les mains à pompe, 12 × 500 ml
      nameAr: صابون اليدين بمضخة، 12 قنينة
      brand: Zahra Net
      model: SM50
      specs:
        - [Usage, Mains]
        - [Contenance, 500 ml]
        - [Parfum, Verveine]
        - [Dosage, 3 ml par lavage]
        - [Pièces par colis, '12']
      offers:
        - { vendor: nakaa-hygiene, priceMad: '155.00', stock: 130, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '160.00', stock: 44, deliveryDays: 8, warrantyMonths: 0 }
