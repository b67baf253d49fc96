- category: machines-espresso
  picture: espresso-machine
  description: Chaudière en cuivre et groupes en laiton, pour des cafés réguliers aux heures de pointe. Porte-filtres fournis ; un adoucisseur est conseillé.
  descriptionAr: مرجل نحاسي ورؤوس من النحاس الأصفر لقهوة ثابتة الجودة في أوقات الذروة. مع حوامل الفلتر، وينصح بمزيل للكلس.
  products:
    - name: Machine à café espresso 2 groupes automatique
      nameAr: آلة قهوة إسبريسو أوتوماتيكية برأسين
      brand: Rifmoka
      model: Medina 2A
      specs:
        - [Nombre de groupes, '2']
        - [Fonctionnement, Automatique]
        - [Capacité chaudière, 11 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,4 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 740 x 540 x 520 mm]
        - [Poids net, 62 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '32500.00', stock: 4, deliveryDays: 11, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '33300.00', stock: 0, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: barista-zellige, priceMad: '33600.00', stock: 4, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '34900.00', stock: 4, deliveryDays: 5, warrantyMonths: 24 }
    - name: Machine à café espresso 3 groupes automatique
      nameAr: آلة قهوة إسبريسو أوتوماتيكية بثلاثة رؤوس
      brand: Rifmoka
      model: Medina 3A
      specs:
        - [Nombre de groupes, '3']
        - [Fonctionnement, Automatique]
        - [Capacité chaudière, 17 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '5,2 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 960 x 540 x 520 mm]
        - [Poids net, 79 kg]
      offers:
        - { vendor: barista-zellige, priceMad: '42900.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '44100.00', stock: 2, deliveryDays: 5, warrantyMonths: 18 }
    - name: Machine à café espresso 1 groupe automatique
      nameAr: آلة قهوة إسبريسو أوتوماتيكية برأس واحد
      brand: Rifmoka
      model: Medina 1A
      specs:
        - [Nombre de groupes, '1']
        - [Fonctionnement, Automatique]
        - [Capacité chaudière, 5 L]
        - [Buses vapeur, '1']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 2 kW]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 480 x 540 x 520 mm]
        - [Poids net, 41 kg]
      offers:
        - { vendor: barista-zellige, priceMad: '19800.00', stock: 6, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '20100.00', stock: 6, deliveryDays: 1, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '21000.00', stock: 12, deliveryDays: 6, warrantyMonths: 12 }
    - name: Machine à café espresso 2 groupes à levier
      nameAr: آلة قهوة إسبريسو بذراع ورأسين
      brand: Rifmoka
      model: Kasbah 2L
      specs:
        - [Nombre de groupes, '2']
        - [Fonctionnement, Levier]
        - [Capacité chaudière, 13 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,5 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 780 x 570 x 800 mm]
        - [Poids net, 78 kg]
      offers:
        - { vendor: barista-zellige, priceMad: '44500.00', stock: 2, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '46100.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '47700.00', stock: 3, deliveryDays: 4, warrantyMonths: 18 }
    - name: Machine à café espresso 3 groupes à levier
      nameAr: آلة قهوة إسبريسو بذراع وثلاثة رؤوس
      brand: Rifmoka
      model: Kasbah 3L
      specs:
        - [Nombre de groupes, '3']
        - [Fonctionnement, Levier]
        - [Capacité chaudière, 19 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '4,8 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 1 020 x 570 x 800 mm]
        - [Poids net, 98 kg]
      offers:
        - { vendor: barista-zellige, priceMad: '56000.00', stock: 4, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '57500.00', stock: 0, deliveryDays: 3, warrantyMonths: 18 }
    - name: Machine à café espresso 2 groupes compacte
      nameAr: آلة قهوة إسبريسو مدمجة برأسين
      brand: Cap Spartel
      model: ES2-C
      specs:
        - [Largeur, 560 mm]
        - [Profondeur, 520 mm]
        - [Hauteur, 500 mm]
        - [Poids net (kg), '47']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '2800']
        - [Raccordement, Prise 16 A]
        - [Groupes, '2']
        - [Fonctionnement, Semi-automatique]
        - [Chaudière, 7 L]
        - [Buses vapeur, '1']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matière, Inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '24900.00', stock: 11, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: barista-zellige, priceMad: '25600.00', stock: 2, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '25900.00', stock: 10, deliveryDays: 9, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '26600.00', stock: 2, deliveryDays: 5, warrantyMonths: 12 }
    - name: Machine à café espresso 1 groupe à réservoir
      nameAr: آلة قهوة إسبريسو برأس واحد وخزان
      brand: Cap Spartel
      model: ES1-R
      specs:
        - [Largeur, 340 mm]
        - [Profondeur, 460 mm]
        - [Hauteur, 420 mm]
        - [Poids net (kg), '24']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '1500']
        - [Raccordement, Prise 16 A]
        - [Groupes, '1']
        - [Fonctionnement, Semi-automatique]
        - [Chaudière, 2 L]
        - [Buses vapeur, '1']
        - [Alimentation en eau, Réservoir]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matière, Inox]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '12900.00', stock: 12, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '13000.00', stock: 2, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: barista-zellige, priceMad: '13400.00', stock: 11, deliveryDays: 3, warrantyMonths: 24 }
    - name: Machine à café espresso 2 groupes multichaudière
      nameAr: آلة قهوة إسبريسو برأسين متعددة المراجل
      brand: Cap Spartel
      model: ES2-PID
      specs:
        - [Largeur, 820 mm]
        - [Profondeur, 590 mm]
        - [Hauteur, 490 mm]
        - [Poids net (kg), '76']
        - [Energie, Électrique]
        - [Tension, 400V 3N~ 50Hz]
        - [Puissance (W), '5600']
        - [Raccordement, Câblage direct]
        - [Groupes, '2']
        - [Fonctionnement, Automatique]
        - [Chaudière, 9 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matière, Inox]
      offers:
        - { vendor: barista-zellige, priceMad: '68500.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
    - name: Machine à café espresso 4 groupes automatique
      nameAr: آلة قهوة إسبريسو أوتوماتيكية بأربعة رؤوس
      brand: Cap Spartel
      model: ES4-A
      specs:
        - [Largeur, 1190 mm]
        - [Profondeur, 550 mm]
        - [Hauteur, 530 mm]
        - [Poids net (kg), '102']
        - [Energie, Électrique]
        - [Tension, 400V 3N~ 50Hz]
        - [Puissance (W), '6500']
        - [Raccordement, Câblage direct]
        - [Groupes, '4']
        - [Fonctionnement, Automatique]
        - [Chaudière, 23 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matière, Inox]
      offers:
        - { vendor: barista-zellige, priceMad: '58900.00', stock: 4, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '59600.00', stock: 4, deliveryDays: 2, warrantyMonths: 18 }
    - name: Machine à café espresso 2 groupes semi-automatique
      nameAr: آلة قهوة إسبريسو نصف أوتوماتيكية برأسين
      brand: Tazekka
      model: CM-2G
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V / 380V]
        - [Puissance, 3500W]
        - [Groupes, '2']
        - [Fonctionnement, Semi-automatique]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matière, Inox]
        - [Dim. (LxPxH), 700*530*520mm]
        - [Poids, 55kg]
        - [Dimensions emballé (L x P x H), 0.77 × 0.60 × 0.67 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '18900.00', stock: 8, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: barista-zellige, priceMad: '19300.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '19900.00', stock: 1, deliveryDays: 9, warrantyMonths: 6, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: souss-chr, priceMad: '20100.00', stock: 10, deliveryDays: 4, warrantyMonths: 12 }
    - name: Machine à café espresso 2 groupes semi-automatique
      nameAr: آلة قهوة إسبريسو نصف أوتوماتيكية برأسين
      brand: Rifmoka
      model: Medina 2S
      specs:
        - [Nombre de groupes, '2']
        - [Fonctionnement, Semi-automatique]
        - [Capacité chaudière, 11 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,4 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 740 x 540 x 520 mm]
        - [Poids net, 60 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '27900.00', stock: 5, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '28800.00', stock: 7, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: barista-zellige, priceMad: '29200.00', stock: 3, deliveryDays: 1, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '30100.00', stock: 6, deliveryDays: 2, warrantyMonths: 12 }
    - name: Machine à café espresso 3 groupes hauts
      nameAr: آلة قهوة إسبريسو بثلاثة رؤوس مرتفعة
      brand: Cap Spartel
      model: ES3-H
      specs:
        - [Largeur, 980 mm]
        - [Profondeur, 550 mm]
        - [Hauteur, 560 mm]
        - [Poids net (kg), '84']
        - [Energie, Électrique]
        - [Tension, 400V 3N~ 50Hz]
        - [Puissance (W), '5400']
        - [Raccordement, Câblage direct]
        - [Groupes, '3']
        - [Fonctionnement, Automatique]
        - [Chaudière, 18 L]
        - [Buses vapeur, '2']
        - [Alimentation en eau, Réseau]
        - [Sortie eau chaude, Oui]
        - [Porte-filtre, 58 mm]
        - [Matière, Inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '47500.00', stock: 4, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '48800.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '50800.00', stock: 2, deliveryDays: 5, warrantyMonths: 24 }
- category: moulins
  picture: coffee-grinder
  description: Réglage micrométrique de la mouture, pour ajuster l’extraction au grain et à l’humidité du jour.
  descriptionAr: ضبط دقيق لدرجة الطحن حسب نوع البن ورطوبة الجو.
  products:
    - name: Moulin à café à doseur 64 mm
      nameAr: مطحنة بن بموزع جرعات 64 مم
      brand: Rifmoka
      model: M64-D
      specs:
        - [Diamètre des meules, 64 mm]
        - [Type de meules, Plates]
        - [Dosage, Doseur]
        - [Débit, '1,8 g/s']
        - [Trémie, '1,2 kg']
        - [Matériau, Aluminium]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 350 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 210 x 370 x 580 mm]
        - [Poids net, 12 kg]
      offers:
        - { vendor: barista-zellige, priceMad: '4900.00', stock: 8, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '5100.00', stock: 29, deliveryDays: 3, warrantyMonths: 12 }
    - name: Moulin à café à la demande 64 mm
      nameAr: مطحنة بن حسب الطلب 64 مم
      brand: Rifmoka
      model: M64-E
      specs:
        - [Diamètre des meules, 64 mm]
        - [Type de meules, Plates]
        - [Dosage, À la demande]
        - [Débit, '2,2 g/s']
        - [Trémie, '1,2 kg']
        - [Matériau, Aluminium]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 350 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 210 x 340 x 570 mm]
        - [Poids net, 11 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '7400.00', stock: 2, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: barista-zellige, priceMad: '7550.00', stock: 6, deliveryDays: 2, warrantyMonths: 12 }
    - name: Moulin à café à la demande 83 mm
      nameAr: مطحنة بن حسب الطلب 83 مم
      brand: Rifmoka
      model: M83-E
      specs:
        - [Diamètre des meules, 83 mm]
        - [Type de meules, Plates]
        - [Dosage, À la demande]
        - [Débit, '4,5 g/s']
        - [Trémie, '1,7 kg']
        - [Matériau, Aluminium]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 650 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 240 x 380 x 650 mm]
        - [Poids net, 17 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '12900.00', stock: 9, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '13200.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '13700.00', stock: 8, deliveryDays: 2, warrantyMonths: 24 }
    - name: Moulin à café à doseur 75 mm
      nameAr: مطحنة بن بموزع جرعات 75 مم
      brand: Cap Spartel
      model: GR75-D
      specs:
        - [Largeur, 230 mm]
        - [Profondeur, 390 mm]
        - [Hauteur, 620 mm]
        - [Poids net (kg), '15']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '500']
        - [Raccordement, Prise 16 A]
        - [Diamètre des meules, 75 mm]
        - [Type de meules, Plates]
        - [Dosage, Doseur]
        - [Débit, 3 g/s]
        - [Trémie, '1,5 kg']
        - [Matière, Aluminium]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '6800.00', stock: 7, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '7050.00', stock: 11, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '7150.00', stock: 6, deliveryDays: 2, warrantyMonths: 12 }
    - name: Moulin à café à meules coniques 68 mm
      nameAr: مطحنة بن بأحجار مخروطية 68 مم
      brand: Cap Spartel
      model: GR68-K
      specs:
        - [Largeur, 240 mm]
        - [Profondeur, 400 mm]
        - [Hauteur, 680 mm]
        - [Poids net (kg), '22']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '700']
        - [Raccordement, Prise 16 A]
        - [Diamètre des meules, 68 mm]
        - [Type de meules, Coniques]
        - [Dosage, À la demande]
        - [Débit, 4 g/s]
        - [Trémie, '1,8 kg']
        - [Matière, Aluminium]
      offers:
        - { vendor: barista-zellige, priceMad: '16500.00', stock: 2, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '16600.00', stock: 0, deliveryDays: 4, warrantyMonths: 24 }
    - name: Moulin à café à doseur 60 mm
      nameAr: مطحنة بن بموزع جرعات 60 مم
      brand: Tazekka
      model: CG-60
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 250W]
        - [Diamètre des meules, 60 mm]
        - [Type de meules, Plates]
        - [Dosage, Doseur]
        - [Trémie, 1 kg]
        - [Matière, Aluminium]
        - [Dim. (LxPxH), 190*330*520mm]
        - [Poids, 9kg]
        - [Dimensions emballé (L x P x H), 0.26 × 0.40 × 0.58 m]
      offers:
        - { vendor: detroit-horeca, priceMad: '2600.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: barista-zellige, priceMad: '2670.00', stock: 29, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '2690.00', stock: 9, deliveryDays: 8, warrantyMonths: 12 }
    - name: Moulin à café compact à la demande 55 mm
      nameAr: مطحنة بن صغيرة حسب الطلب 55 مم
      brand: Cap Spartel
      model: GR55-E
      specs:
        - [Largeur, 140 mm]
        - [Profondeur, 200 mm]
        - [Hauteur, 380 mm]
        - [Poids net (kg), '6']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '310']
        - [Raccordement, Prise 16 A]
        - [Diamètre des meules, 55 mm]
        - [Type de meules, Plates]
        - [Dosage, À la demande]
        - [Débit, '1,5 g/s']
        - [Trémie, '0,3 kg']
        - [Matière, Aluminium]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '3900.00', stock: 12, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: barista-zellige, priceMad: '4050.00', stock: 14, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '4100.00', stock: 20, deliveryDays: 2, warrantyMonths: 24 }
- category: boissons-chaudes
  picture: filter-coffee-maker
  description: Prépare le café du petit-déjeuner et des séminaires, puis le garde au chaud. Remplissage manuel, sans raccordement d’eau.
  descriptionAr: تحضر قهوة الفطور والندوات وتبقيها ساخنة. تملأ يدويا دون توصيل بالماء.
  products:
    - name: Cafetière filtre 1,8 L
      nameAr: آلة قهوة بالفلتر 1.8 لتر
      brand: Tazekka
      model: FC-18
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 2000W]
        - [Contenance, '1,8 L']
        - [Débit, 14 L/h]
        - [Temps de passage, 7 min]
        - [Plaques chauffantes, '2']
        - [Matière, Inox]
        - [Dim. (LxPxH), 205*385*455mm]
        - [Poids, 6kg]
        - [Dimensions emballé (L x P x H), 0.28 × 0.46 × 0.52 m]
      offers:
        - { vendor: barista-zellige, priceMad: '1390.00', stock: 30, deliveryDays: 1, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '1420.00', stock: 24, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '1440.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
    - name: Cafetière filtre 2 verseuses
      nameAr: آلة قهوة بالفلتر بإبريقين
      brand: Cap Spartel
      model: FT2-V
      specs:
        - [Largeur, 215 mm]
        - [Profondeur, 400 mm]
        - [Hauteur, 470 mm]
        - [Poids net (kg), '7,5']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '2200']
        - [Raccordement, Prise 16 A]
        - [Contenance, '2 verseuses de 1,8 L']
        - [Débit, 18 L/h]
        - [Temps de passage, 6 min]
        - [Plaques chauffantes, '2']
        - [Matière, Inox]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '3200.00', stock: 17, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '3250.00', stock: 29, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: barista-zellige, priceMad: '3300.00', stock: 30, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '3400.00', stock: 0, deliveryDays: 5, warrantyMonths: 12 }
- category: boissons-chaudes
  picture: water-boiler
  description: De l’eau bouillante en continu pour le thé à la menthe et les infusions. Robinet antigoutte et sécurité en cas de manque d’eau.
  descriptionAr: ماء مغلي باستمرار لأتاي والمشروبات الساخنة. صنبور مانع للتقطير وحماية عند نفاد الماء.
  products:
    - name: Chauffe-eau pour thé 10 L
      nameAr: غلاية ماء للشاي 10 لترات
      brand: Tazekka
      model: WB-10
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 1500W]
        - [Contenance, 10 L]
        - [Débit, 15 L/h]
        - [Remplissage, Manuel]
        - [Température, 30~100°C]
        - [Matière, Inox]
        - [Dimensions, 280*280*450]
        - [Poids, 3kg]
        - [Dimensions emballé (L x P x H), 0.35 × 0.35 × 0.51 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '590.00', stock: 11, deliveryDays: 6, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '600.00', stock: 2, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '620.00', stock: 3, deliveryDays: 10, warrantyMonths: 6 }
        - { vendor: souss-chr, priceMad: '630.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
    - name: Chauffe-eau pour thé 20 L double paroi
      nameAr: غلاية ماء للشاي 20 لترا بجدار مزدوج
      brand: Cap Spartel
      model: BO20
      specs:
        - [Largeur, 340 mm]
        - [Profondeur, 340 mm]
        - [Hauteur, 540 mm]
        - [Poids net (kg), '5,5']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '2500']
        - [Raccordement, Prise 16 A]
        - [Contenance, 20 L]
        - [Débit, 26 L/h]
        - [Remplissage, Manuel]
        - [Plage de température, de 30 à 100 °C]
        - [Matière, Inox]
      offers:
        - { vendor: barista-zellige, priceMad: '1250.00', stock: 17, deliveryDays: 1, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '1280.00', stock: 5, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '1340.00', stock: 1, deliveryDays: 5, warrantyMonths: 12 }
    - name: Chauffe-eau pour thé 30 L à remplissage automatique
      nameAr: غلاية ماء للشاي 30 لترا بملء تلقائي
      brand: Rifmoka
      model: Atay 30
      specs:
        - [Contenance, 30 L]
        - [Débit, 32 L/h]
        - [Remplissage, Réseau]
        - [Température, 80 à 98 °C]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 3 kW]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 380 x 400 x 680 mm]
        - [Poids net, 14 kg]
      offers:
        - { vendor: barista-zellige, priceMad: '4600.00', stock: 16, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '4800.00', stock: 23, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: detroit-horeca, priceMad: '4950.00', stock: 26, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '5100.00', stock: 0, deliveryDays: 4, warrantyMonths: 24 }
- category: jus
  picture: orange-juicer
  description: Coupe et presse les oranges devant le client. Les pièces en contact avec le jus se démontent pour le lavage.
  descriptionAr: تقطع البرتقال وتعصره أمام الزبون. تفك الأجزاء الملامسة للعصير لغسلها.
  products:
    - name: Presse-oranges automatique 20 fruits par minute
      nameAr: عصارة برتقال أوتوماتيكية 20 حبة في الدقيقة
      brand: Tazekka
      model: OJ-20
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 120W]
        - [Oranges par minute, '20']
        - [Calibre des fruits, 40 à 80 mm]
        - [Réserve de fruits, 3 kg]
        - [Robinet, Non]
        - [Matière, Inox et polycarbonate]
        - [Dim. (LxPxH), 400*320*780mm]
        - [Poids, 42kg]
        - [Dimensions emballé (L x P x H), 0.47 × 0.39 × 0.93 m]
      offers:
        - { vendor: souss-chr, priceMad: '5900.00', stock: 1, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '6050.00', stock: 10, deliveryDays: 4, warrantyMonths: 6 }
    - name: Presse-oranges automatique 25 fruits par minute
      nameAr: عصارة برتقال أوتوماتيكية 25 حبة في الدقيقة
      brand: Cap Spartel
      model: PO25
      specs:
        - [Largeur, 470 mm]
        - [Profondeur, 450 mm]
        - [Hauteur, 800 mm]
        - [Poids net (kg), '48']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '280']
        - [Raccordement, Prise 16 A]
        - [Oranges par minute, '25']
        - [Calibre des fruits, 60 à 85 mm]
        - [Réserve de fruits, 8 kg]
        - [Robinet, Non]
        - [Matière, Inox et polycarbonate]
      offers:
        - { vendor: saiss-equipement, priceMad: '14500.00', stock: 5, deliveryDays: 3, warrantyMonths: 18 }
    - name: Presse-oranges automatique libre-service
      nameAr: عصارة برتقال أوتوماتيكية للخدمة الذاتية
      brand: Cap Spartel
      model: PO40-S
      specs:
        - [Largeur, 580 mm]
        - [Profondeur, 560 mm]
        - [Hauteur, 960 mm]
        - [Poids net (kg), '64']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '450']
        - [Raccordement, Prise 16 A]
        - [Oranges par minute, '40']
        - [Calibre des fruits, 65 à 90 mm]
        - [Réserve de fruits, 18 kg]
        - [Robinet, Oui]
        - [Matière, Inox et polycarbonate]
      offers:
        - { vendor: souss-chr, priceMad: '29500.00', stock: 2, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '30100.00', stock: 9, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: barista-zellige, priceMad: '31300.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
- category: jus
  picture: blender
  description: Pour jus d’avocat, panachés, smoothies et glace pilée. Lames inox et touche d’impulsion.
  descriptionAr: لعصير الأفوكادو والباناشي والسموذي والثلج المجروش. شفرات إينوكس وزر للنبض.
  products:
    - name: Blender de bar 2 L
      nameAr: خلاط عصائر للمقاهي 2 لتر
      brand: Tazekka
      model: BL-2
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 1500W]
        - [Contenance du bol, 2 L]
        - [Vitesse de rotation, 26000 tr/min]
        - [Variateur, Oui]
        - [Programmes, '0']
        - [Matière, Bol en copolyester]
        - [Dim. (LxPxH), 210*230*500mm]
        - [Poids, 4.5kg]
        - [Dimensions emballé (L x P x H), 0.28 × 0.30 × 0.56 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '890.00', stock: 14, deliveryDays: 9, warrantyMonths: 6, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: anfa-cuisines-pro, priceMad: '930.00', stock: 12, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: barista-zellige, priceMad: '970.00', stock: 17, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '990.00', stock: 5, deliveryDays: 6, warrantyMonths: 12 }
    - name: Blender programmable 2 L
      nameAr: خلاط عصائر قابل للبرمجة 2 لتر
      brand: Cap Spartel
      model: BX2-P
      specs:
        - [Largeur, 220 mm]
        - [Profondeur, 240 mm]
        - [Hauteur, 490 mm]
        - [Poids net (kg), '5,8']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '1700']
        - [Raccordement, Prise 16 A]
        - [Contenance du bol, 2 L]
        - [Vitesse de rotation, 28000 tr/min]
        - [Variateur, Oui]
        - [Programmes, '6']
        - [Matière, Bol en copolyester]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '3400.00', stock: 30, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '3550.00', stock: 2, deliveryDays: 5, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: detroit-horeca, priceMad: '3650.00', stock: 0, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: barista-zellige, priceMad: '3750.00', stock: 6, deliveryDays: 2, warrantyMonths: 12 }
    - name: Blender de cuisine 4 L
      nameAr: خلاط عصائر للمطبخ 4 لترات
      brand: Saghro
      model: BD-4
      specs:
        - [Largeur, 250 mm]
        - [Profondeur, 270 mm]
        - [Hauteur, 600 mm]
        - [Poids net (kg), '8,6']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '2200']
        - [Raccordement, Prise 16 A]
        - [Contenance du bol, 4 L]
        - [Vitesse de rotation, 22000 tr/min]
        - [Variateur, Oui]
        - [Programmes, '0']
        - [Matière, Bol en copolyester]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '4200.00', stock: 26, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: barista-zellige, priceMad: '4250.00', stock: 2, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '4300.00', stock: 0, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '4500.00', stock: 6, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '4650.00', stock: 29, deliveryDays: 1, warrantyMonths: 12 }
- category: jus
  picture: juice-dispenser
  description: Rafraîchit et brasse jus et citronnade, au buffet ou au comptoir.
  descriptionAr: يبرد العصائر والليموناضة ويحركها في البوفيه أو على الكونطوار.
  products:
    - name: Distributeur de jus réfrigéré 12 L
      nameAr: موزع عصير مبرد 12 لترا
      brand: Tazekka
      model: JD-1
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 180W]
        - [Nombre de cuves, '1']
        - [Capacité par cuve, 12 L]
        - [Température, 5~10°C]
        - [Gaz réfrigérant, R290]
        - [Matière, Inox et polycarbonate]
        - [Dim. (LxPxH), 230*430*660mm]
        - [Poids, 18kg]
        - [Dimensions emballé (L x P x H), 0.30 × 0.50 × 0.72 m]
      offers:
        - { vendor: souss-chr, priceMad: '3300.00', stock: 16, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '3450.00', stock: 21, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '3550.00', stock: 0, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '3600.00', stock: 1, deliveryDays: 10, warrantyMonths: 6, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: barista-zellige, priceMad: '3650.00', stock: 3, deliveryDays: 2, warrantyMonths: 12 }
    - name: Distributeur de jus réfrigéré 2 × 12 L
      nameAr: موزع عصير مبرد بحوضين 12 لترا
      brand: Bouiblane
      model: DJ2
      specs:
        - [Nombre de cuves, '2']
        - [Capacité par cuve, 12 L]
        - [Plage de température, +4 °C / +10 °C]
        - [Réfrigérant, R290]
        - [Matériau, Inox et polycarbonate]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,3 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 430×430×660 mm]
        - [Poids net, 27 kg]
        - [Dimensions emballé (L x P x H), 0.50 × 0.50 × 0.72 m]
      offers:
        - { vendor: souss-chr, priceMad: '6200.00', stock: 8, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '6350.00', stock: 8, deliveryDays: 1, warrantyMonths: 12 }
    - name: Distributeur de jus réfrigéré 3 × 12 L
      nameAr: موزع عصير مبرد بثلاثة أحواض 12 لترا
      brand: Bouiblane
      model: DJ3
      specs:
        - [Nombre de cuves, '3']
        - [Capacité par cuve, 12 L]
        - [Plage de température, +4 °C / +10 °C]
        - [Réfrigérant, R290]
        - [Matériau, Inox et polycarbonate]
        - [Énergie, Électrique]
        - [Alimentation électrique, '220-240 V mono, 50 Hz']
        - [Puissance totale, '0,4 kW']
        - [Branchement, Prise 16 A]
        - [Dimensions extérieures (LxPxH), 630×430×660 mm]
        - [Poids net, 37 kg]
        - [Dimensions emballé (L x P x H), 0.70 × 0.50 × 0.72 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '8400.00', stock: 3, deliveryDays: 9, warrantyMonths: 18 }
        - { vendor: barista-zellige, priceMad: '8750.00', stock: 5, deliveryDays: 3, warrantyMonths: 24 }
- category: traitement-eau
  picture: water-softener
  description: Protège du calcaire machines à café, fours et lave-verres. Se régénère au gros sel.
  descriptionAr: يحمي آلات القهوة والأفران وغسالات الكؤوس من الكلس. يجدد بالملح الخشن.
  products:
    - name: Adoucisseur d’eau manuel 8 L
      nameAr: مزيل كلس الماء يدوي 8 لترات
      brand: Rifmoka
      model: AD-8
      specs:
        - [Usage, Anticalcaire]
        - [Contenance, 8 L]
        - [Eau traitée par cycle, 1100 litres à 30 °f]
        - [Sel par régénération, 1 kg]
        - [Diamètre, 185 mm]
        - [Hauteur, 400 mm]
        - [Arrivée d’eau, 3/8"]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: souss-chr, priceMad: '790.00', stock: 88, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: barista-zellige, priceMad: '810.00', stock: 180, deliveryDays: 2, warrantyMonths: 12 }
    - name: Adoucisseur d’eau manuel 12 L
      nameAr: مزيل كلس الماء يدوي 12 لترا
      brand: Rifmoka
      model: AD-12
      specs:
        - [Usage, Anticalcaire]
        - [Contenance, 12 L]
        - [Eau traitée par cycle, 1700 litres à 30 °f]
        - [Sel par régénération, '1,5 kg']
        - [Diamètre, 185 mm]
        - [Hauteur, 500 mm]
        - [Arrivée d’eau, 3/8"]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: barista-zellige, priceMad: '980.00', stock: 172, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '1010.00', stock: 137, deliveryDays: 2, warrantyMonths: 12 }
    - name: Adoucisseur d’eau manuel 16 L
      nameAr: مزيل كلس الماء يدوي 16 لترا
      brand: Ouzoud
      model: AD16-M
      specs:
        - [Usage, Anticalcaire]
        - [Contenance, 16 L]
        - [Eau traitée par cycle, 2200 litres à 30 °f]
        - [Sel par régénération, 2 kg]
        - [Diamètre, 185 mm]
        - [Hauteur, 600 mm]
        - [Arrivée d’eau, 3/8"]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: barista-zellige, priceMad: '1290.00', stock: 15, deliveryDays: 3, warrantyMonths: 12 }
- category: accessoires-barista
  picture: milk-jug
  description: Bec effilé pour monter et verser la mousse du cappuccino ou du noss-noss.
  descriptionAr: بفوهة دقيقة لتحضير رغوة الكابوتشينو والنص نص وسكبها.
  products:
    - name: Pichet à lait inox 35 cl
      nameAr: إبريق تبخير الحليب إينوكس 35 سل
      brand: Cap Spartel
      model: PL35
      specs:
        - [Contenance, 35 cl]
        - [Diamètre, 75 mm]
        - [Matière, Inox 18/10]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '1']
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '75.00', stock: 237, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: barista-zellige, priceMad: '75.50', stock: 95, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '78.00', stock: 104, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '79.50', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
    - name: Pichet à lait inox 60 cl
      nameAr: إبريق تبخير الحليب إينوكس 60 سل
      brand: Cap Spartel
      model: PL60
      specs:
        - [Contenance, 60 cl]
        - [Diamètre, 90 mm]
        - [Matière, Inox 18/10]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '1']
      offers:
        - { vendor: barista-zellige, priceMad: '105.00', stock: 199, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '107.00', stock: 166, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '110.00', stock: 130, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '112.00', stock: 0, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '115.00', stock: 163, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '117.00', stock: 236, deliveryDays: 2, warrantyMonths: 0 }
    - name: Pichet à lait inox 1 L
      nameAr: إبريق تبخير الحليب إينوكس 1 لتر
      brand: Cap Spartel
      model: PL100
      specs:
        - [Contenance, 100 cl]
        - [Diamètre, 105 mm]
        - [Matière, Inox 18/10]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '1']
      offers:
        - { vendor: barista-zellige, priceMad: '145.00', stock: 240, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '151.50', stock: 200, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '155.00', stock: 0, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '158.00', stock: 229, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: detroit-horeca, priceMad: '161.00', stock: 147, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '164.50', stock: 118, deliveryDays: 3, warrantyMonths: 0 }
- category: accessoires-barista
  picture: coffee-tamper
  description: Tasse la mouture bien à plat, pour une extraction régulière.
  descriptionAr: يكبس البن بشكل مستو لاستخلاص منتظم.
  products:
    - name: Tasseur à café 58 mm manche bois
      nameAr: مكبس قهوة 58 مم بمقبض خشبي
      brand: Rifmoka
      model: TA-58
      specs:
        - [Diamètre, 58 mm]
        - [Matériau, Inox]
        - [Manche, Noyer]
        - [Poids net, 340 g]
        - [Lavable au lave-vaisselle, Non]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: barista-zellige, priceMad: '160.00', stock: 149, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '165.00', stock: 81, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '170.00', stock: 1, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '175.00', stock: 2, deliveryDays: 4, warrantyMonths: 0 }
    - name: Tasseur à café dynamométrique 58 mm
      nameAr: مكبس قهوة بضغط ثابت 58 مم
      brand: Cap Spartel
      model: TD58
      specs:
        - [Diamètre, 58 mm]
        - [Matière, Inox]
        - [Manche, Aluminium]
        - [Poids net, 460 g]
        - [Passe au lave-vaisselle, Non]
        - [Pièces par colis, '1']
      offers:
        - { vendor: barista-zellige, priceMad: '390.00', stock: 1, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '405.00', stock: 2, deliveryDays: 9, warrantyMonths: 0 }
