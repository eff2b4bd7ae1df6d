from dev.seed.accounts import get_demo_user
from dev.seed.properties import get_demo_property
from sharing.models import TargetType
from sharing.services import create_share_link


def seed_share_links() -> None:
    alex = get_demo_user("alex")
    top_visit_ids = [visit.id for visit in alex.visits.order_by("rank")[:3]]
    listing_id = get_demo_property("731 Ashbury St").id

    create_share_link(user=alex, target_type=TargetType.PROPERTY, target_id=listing_id)
    create_share_link(
        user=alex, target_type=TargetType.SHORTLIST, visit_ids=top_visit_ids, shows_notes=True
    )
    create_share_link(user=alex, target_type=TargetType.VISIT, target_id=top_visit_ids[0])
    create_share_link(
        user=get_demo_user("marcus"), target_type=TargetType.SELLER_REPORT, target_id=listing_id
    )
