from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("subscriptions", "0001_initial")]

    operations = [
        migrations.RenameField(
            model_name="purchase", old_name="expires_at", new_name="access_ends_at"
        ),
        migrations.AddField(
            model_name="subscription",
            name="renewal_deadline",
            field=models.DateTimeField(null=True),
        ),
    ]
