from django.db import models

from starnest.core.fields import EMOJI_MAX_LENGTH, TITLE_MAX_LENGTH
from starnest.core.models import BaseModel
from starnest.households.models import Household, Member

MAX_REWARDS = 50
MAX_REWARD_COST = 10_000


class Reward(BaseModel):
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="rewards")
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    icon = models.CharField(max_length=EMOJI_MAX_LENGTH)
    cost = models.PositiveIntegerField()

    class Meta:
        ordering = ["cost", "created_at", "id"]


class Goal(models.Model):
    """The one reward that a member is saving for."""

    member = models.OneToOneField(
        Member, primary_key=True, on_delete=models.CASCADE, related_name="goal"
    )
    reward = models.ForeignKey(Reward, on_delete=models.CASCADE, related_name="goals")
