"""Seeded random visit histories, and an independent model of their results."""

import uuid
from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from visits.tests.uploads import build_line, build_visit, put_visit

# Noon in the organization's zone, so these local dates equal their UTC dates.
START_TIME = datetime(2024, 1, 1, 17, tzinfo=UTC)
CAPACITY = 10


@dataclass
class PlannedVisit:
    id: uuid.UUID
    completed_at: datetime
    body: dict
    corrections: list = field(default_factory=list)
    is_voided: bool = False

    def list_requests(self):
        """Return functions of a client: the upload, its corrections, and a repeat of the upload."""

        def upload(client):
            return put_visit(client, self.body, self.id)

        def build_post(action, body=None):
            return lambda client: client.post(f"/visits/{self.id}/{action}", body)

        corrections = [build_post("corrections", body) for body in self.corrections]
        voids = [build_post("void")] if self.is_voided else []
        return [upload, *corrections, *voids, upload]

    def list_final_lines(self):
        corrections = {body["slotId"]: body for body in self.corrections}
        return [line | corrections.get(line["slotId"], {}) for line in self.body["lines"]]


def generate_quantities(generator, kind):
    counted = generator.randint(0, CAPACITY)
    if kind == "leveling":
        return {"counted": counted, "removed": 0, "filled": 0}
    removed = generator.choice([0, generator.randint(0, counted)])
    filled = generator.randint(0, CAPACITY - counted + removed)
    return {"counted": counted, "removed": removed, "filled": filled}


def generate_line(generator, kind, slot, products):
    product, old_product = generator.sample(products, 2)
    is_swap = kind == "service" and generator.random() < 0.3
    return build_line(
        slot,
        productId=str(product.id),
        swappedFromProductId=str(old_product.id) if is_swap else None,
        removalReason=generator.choice([None, "expired"]),
        **generate_quantities(generator, kind),
    )


def generate_visit(generator, slots, products):
    """Return a visit to some of the slots of one machine. Completion times often coincide."""
    kind = generator.choice(["service", "service", "leveling"])
    counted_slots = generator.sample(slots, generator.randint(1, len(slots)))
    lines = [generate_line(generator, kind, slot, products) for slot in counted_slots]
    completed_at = START_TIME + timedelta(days=generator.randrange(8), hours=generator.randrange(2))
    cash = generator.choice([None, "0.00", "12.45"])
    return PlannedVisit(
        id=uuid.UUID(int=generator.getrandbits(128)),
        completed_at=completed_at,
        body=build_visit(
            slots[0].machine, lines, kind=kind, completed_at=completed_at, cashCollected=cash
        ),
        corrections=[
            {"slotId": line["slotId"], **generate_quantities(generator, kind)}
            for line in lines
            if generator.random() < 0.15
        ],
        is_voided=generator.random() < 0.15,
    )


def interleave_queues(generator, queues):
    """Merge queues in random order, keeping the order within each."""
    iterators = [iterator for queue in queues for iterator in [iter(queue)] * len(queue)]
    generator.shuffle(iterators)
    return [next(iterator) for iterator in iterators]


def simulate_in_time_order(visits, slots):
    """Return {slot id: (product id, level, rate)} and {(date, product id): units sold}."""
    states = {str(slot.id): (str(slot.product_id), slot.level, 0) for slot in slots}
    count_dates = dict.fromkeys(states, START_TIME.date())
    units_sold = Counter()
    for visit in sorted(visits, key=lambda visit: (visit.completed_at, visit.id)):
        visit_date = visit.completed_at.date()
        for line in [] if visit.is_voided else visit.list_final_lines():
            product_id, level, rate = states[line["slotId"]]
            if visit.body["kind"] == "service":
                units = max(level - line["counted"], 0)
                units_sold[visit_date, line["swappedFromProductId"] or line["productId"]] += units
                rate = (rate + units / max((visit_date - count_dates[line["slotId"]]).days, 1)) / 2
            if line["swappedFromProductId"]:
                product_id = line["productId"]
            level = line["counted"] - line["removed"] + line["filled"]
            states[line["slotId"]] = (product_id, level, rate)
            count_dates[line["slotId"]] = visit_date
    return states, +units_sold
