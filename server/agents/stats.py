from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Count, Sum
from django.utils import timezone

from accounts.models import User
from reviews.models import ReviewRead

CHART_DAY_COUNT = 14


@dataclass(frozen=True)
class DailyReads:
    day: date
    read_count: int


@dataclass(frozen=True)
class AgentStats:
    total_read_count: int
    follower_count: int
    daily_reads: list[DailyReads]


def compute_stats(*, agent: User) -> AgentStats:
    return AgentStats(
        total_read_count=agent.reviews.aggregate(total=Sum("read_count", default=0))["total"],
        follower_count=agent.agent_profile.follower_count,
        daily_reads=_count_daily_reads(agent),
    )


def _count_daily_reads(agent: User) -> list[DailyReads]:
    """Return one entry for each of the last CHART_DAY_COUNT UTC days, oldest first."""
    today = timezone.now().date()
    days = [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    reads = ReviewRead.objects.filter(review__author=agent, day__gte=days[0])
    counts_by_day = dict(reads.values_list("day").annotate(read_count=Count("*")))
    return [DailyReads(day, counts_by_day.get(day, 0)) for day in days]
