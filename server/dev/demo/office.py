from dev.demo.company import Demo, Record

CUSTOMERS = [
    {
        "name": "Bright Studio",
        "email": "ana@brightstudio.example",
        "phone": "+49 40 555 0142",
        "address": "Große Elbstraße 27\n22767 Hamburg",
        "notes": "Ana books the gear. Deliveries go to the rear ramp.",
    },
    {"name": "Café Étoile Productions", "email": "prod@cafe-etoile.example"},
    {"name": "Hansa Film School", "email": "lager@hansa-film.example", "phone": "+49 40 555 0177"},
    {"name": "Łódź Documentary Unit", "email": "biuro@lodz-doc.example"},
    {"name": "Nordwind TV", "phone": "+49 431 555 0109"},
]

RENTAL_TERMS = (
    "Collection from 09:00 on the first day. The customer insures the gear while it is out."
)


def build_gear_line(demo: Demo, asset_tag: str, days: int, **fields: object) -> Record:
    item = demo.items[asset_tag]
    line = {"itemId": item["id"], "label": item["name"], "unitPrice": item["dayRate"]}
    return {**line, "qty": 1, "days": days, **fields}


def build_custom_line(label: str, unit_price: str, qty: int = 1) -> Record:
    return {"label": label, "qty": qty, "unitPrice": unit_price}


def build_rental_fields(demo: Demo, first_day_offset: int, last_day_offset: int) -> Record:
    return {
        "kind": "rental",
        "start": demo.get_date(first_day_offset),
        "end": demo.get_date(last_day_offset),
        "terms": RENTAL_TERMS,
    }


async def seed(demo: Demo) -> None:
    """Add the demo company's customers, quotes, sales and parcels."""
    customer_ids = {
        customer["name"]: (await demo.admin.post("/customers", customer))["id"]
        for customer in CUSTOMERS
    }
    await seed_quotes(demo, customer_ids)
    await seed_sales(demo, customer_ids)
    await seed_parcels(demo)


async def seed_quotes(demo: Demo, customer_ids: dict[str, str]) -> None:
    quotes = [
        {
            "customerId": customer_ids["Nordwind TV"],
            "status": "declined",
            "lines": [build_gear_line(demo, "C-0001", 5), build_gear_line(demo, "L-0115", 5)],
            **build_rental_fields(demo, -9, -5),
        },
        {
            "customerId": customer_ids["Hansa Film School"],
            "status": "accepted",
            "lines": [
                build_gear_line(demo, "C-0005", 1, unitPrice="1450"),
                build_custom_line("Sensor cleaning", "45"),
            ],
        },
        {
            "customerId": customer_ids["Café Étoile Productions"],
            "status": "accepted",
            "lines": [build_gear_line(demo, tag, 4) for tag in ("C-0006", "L-0114", "G-0037")],
            "discountPct": "5",
            **build_rental_fields(demo, 2, 5),
        },
        {
            "customerId": customer_ids["Łódź Documentary Unit"],
            "status": "sent",
            "lines": [build_gear_line(demo, tag, 2) for tag in ("C-0006", "S-0025")],
            "shipping": "65",
            **build_rental_fields(demo, 5, 6),
        },
        {
            "customerId": customer_ids["Bright Studio"],
            "lines": [
                build_gear_line(demo, "G-0032", 3, qty=2),
                build_custom_line("Prep and testing", "100"),
            ],
            "discountPct": "10",
            "shipping": "20",
            **build_rental_fields(demo, 8, 10),
        },
    ]
    for index, quote in enumerate(quotes):
        await demo.admin.post("/quotes", quote, demo.get_time(3 * index - 13))


async def seed_sales(demo: Demo, customer_ids: dict[str, str]) -> None:
    expendables = {
        "customerId": customer_ids["Bright Studio"],
        "lines": [
            build_custom_line("Gaffer tape, black", "18.50", qty=12),
            build_custom_line("Diffusion roll 216", "129"),
        ],
        "shipping": "9.90",
    }
    used_camera = {
        "customerId": customer_ids["Hansa Film School"],
        "lines": [build_gear_line(demo, "C-0010", 1, unitPrice="240")],
    }
    await demo.admin.post("/sales", expendables, demo.get_time(-12, "14:20"))
    await demo.admin.post("/sales", used_camera, demo.get_time(-2, "11:05"))


async def seed_parcels(demo: Demo) -> None:
    parcels = [
        ("986578788855", "FedEx", "Probe lens back from Vienna", "in", "delivered", -12, -9),
        ("1Z5R89390357567127", "UPS", "Spare screen for the Shogun 7", "in", "in_transit", -6, -2),
        ("3318810025", "DHL", "Rushes drive for Nordwind TV", "out", "in_transit", -1, 2),
        ("RB123456785GB", "Royal Mail", "Lavalier windshields", "in", "created", 1, 6),
    ]
    for tracking_no, carrier, contents, direction, status, from_offset, to_offset in parcels:
        parcel = {
            "trackingNo": tracking_no,
            "carrier": carrier,
            "contents": contents,
            "direction": direction,
            "status": status,
            "transitFrom": demo.get_date(from_offset),
            "transitTo": demo.get_date(to_offset),
            "notifyEmail": "office@northlight.example",
        }
        await demo.admin.post("/parcels", parcel, demo.get_time(from_offset - 2))
