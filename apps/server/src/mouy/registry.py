"""Imports every table and job, which register themselves when their module loads."""

import mouy.account.models
import mouy.account.tasks
import mouy.alerts.models
import mouy.alerts.tasks
import mouy.auth.models
import mouy.auth.tasks
import mouy.channels.models
import mouy.channels.tasks
import mouy.conversations.models
import mouy.conversations.tasks
import mouy.customers.models
import mouy.drafts.models
import mouy.drafts.tasks
import mouy.media.models
import mouy.media.tasks
import mouy.orders.models
import mouy.payments.models
import mouy.products.models
import mouy.saved_replies.models
import mouy.shops.models
import mouy.shops.tasks  # noqa: F401
