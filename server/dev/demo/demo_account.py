"""Replays a year of a landlord's work through the real services, up to the present."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import partial

from dev.clock import OffsetClock
from dev.demo import rent_actions
from dev.demo.inspections import sign_entry_report, sign_exit_report, start_exit_report
from dev.demo.rentals import DemoLeases, create_demo_leases
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.service import advance_leases
from quitus.months import add_months, get_first_day, get_month
from quitus.rent_periods.creation import ensure_period
from quitus.rent_periods.models import RentPeriod

HISTORY_MONTH_COUNT = 12
EVENT_TIME = time(9)

RentAction = Callable[[Landlord, RentPeriod], object]


@dataclass(frozen=True)
class Event:
    day: date
    run: Callable[[], object]


def seed_demo_account(landlord: Landlord, clock: OffsetClock) -> None:
    now = landlord.get_local_now()
    first_day = get_first_day(add_months(get_month(now.date()), -HISTORY_MONTH_COUNT))
    with clock.freeze(datetime.combine(first_day, EVENT_TIME, now.tzinfo)):
        leases = create_demo_leases(landlord, now.date())

    events = sorted(list_events(landlord, leases, now.date()), key=lambda event: event.day)
    for index, event in enumerate(events):
        # The offset keeps the events of one day in order.
        instant = datetime.combine(event.day, EVENT_TIME, now.tzinfo) + timedelta(seconds=index)
        with clock.freeze(min(instant, now)):
            event.run()

    leases.late.auto_send_notice = leases.partial.auto_send_notice = True
    leases.paid.auto_send_receipt = True
    advance_leases(landlord, list(vars(leases).values()))


def list_events(landlord: Landlord, leases: DemoLeases, today: date) -> list[Event]:
    current_month = get_month(today)
    previous_month = add_months(current_month, -1)
    move_out_date = leases.ended.end_date or today

    def build_event(day: date, action: RentAction, lease: Lease, month: str) -> Event:
        return Event(day, lambda: action(landlord, ensure_period(landlord, lease, month)))

    def build_notice_event(action: RentAction, lease: Lease, month: str) -> Event:
        notice_date = lease.schedule.get_notice_date(lease.schedule.get_due_date(month))
        return build_event(min(notice_date, today), action, lease, month)

    def build_payment_event(action: RentAction, lease: Lease, month: str) -> Event:
        return build_event(min(lease.schedule.get_due_date(month), today), action, lease, month)

    events = [
        Event(leases.due.start_date, partial(sign_entry_report, landlord, leases.due)),
        Event(leases.paid.start_date, partial(sign_entry_report, landlord, leases.paid)),
        Event(leases.ended.start_date, partial(sign_entry_report, landlord, leases.ended)),
        Event(move_out_date, partial(sign_exit_report, landlord, leases.ended)),
        Event(today, partial(start_exit_report, landlord, leases.due)),
        build_notice_event(rent_actions.send_bouncing_notice, leases.late, current_month),
        build_notice_event(rent_actions.send_notice, leases.partial, current_month),
        build_payment_event(rent_actions.pay_in_part, leases.partial, current_month),
        build_payment_event(rent_actions.pay_in_full, leases.paid, current_month),
    ]
    for lease in vars(leases).values():
        for month in lease.schedule.list_scheduled_months(today):
            if month >= current_month:
                break
            if lease is leases.partial and month > lease.first_month:
                events.append(build_notice_event(rent_actions.send_notice, lease, month))
            is_corrected = lease is leases.late and month == previous_month
            action = (
                rent_actions.pay_and_correct_method if is_corrected else rent_actions.pay_in_full
            )
            events.append(build_payment_event(action, lease, month))
    return events
